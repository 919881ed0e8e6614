.control {
  position: relative;
  display: flex;
  padding: var(--space-xs);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-button);
  background: var(--color-surface-translucent);
}

.segment {
  flex: 1;
  min-height: 38px;
  padding: 0 var(--space-lg);
  border-radius: 15px;
  color: var(--color-text-muted);
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
  transition: background-color var(--duration-fast);
}

.segment:hover {
  color: var(--color-text);
}

.segment[data-state='checked'] {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
