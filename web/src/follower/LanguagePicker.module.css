.picker,
.suggestion button {
  min-height: var(--size-touch-target);
  padding: 0 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-pill);
  background: none;
  font-size: 0.875rem;
  font-weight: 700;
}

.picker {
  position: relative;
  display: grid;
  grid-auto-flow: column;
  align-items: center;
  gap: 6px;
  max-width: 40%;
}

.picker:focus-within {
  border-color: var(--color-primary);
}

.picker select {
  position: absolute;
  inset: 0;
  width: 100%;
  background: var(--color-surface-elevated);
  color: var(--color-text);
  /* iOS zooms the page for a smaller control. */
  font-size: 1rem;
  opacity: 0;
}

.name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.suggestion {
  display: flex;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
}

.suggestion button:first-child {
  flex: 1;
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
  color: var(--color-primary);
}
