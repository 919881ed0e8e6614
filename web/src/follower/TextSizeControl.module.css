.toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  padding: 0;
  border: 1px solid var(--color-border-strong);
  border-radius: 50%;
  background: none;
}

.toggle[aria-expanded='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
  color: var(--color-primary);
}

.options {
  position: absolute;
  inset: calc(100% + var(--space-sm)) 0 auto;
  display: flex;
  flex-wrap: wrap;
  padding: var(--space-xs);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-button);
  background: var(--color-surface-elevated);
}

.option {
  flex: 1;
  min-height: var(--size-touch-target);
  border: 0;
  border-radius: 15px;
  background: none;
  color: var(--color-text-muted);
  font-size: 0.9375rem;
  font-weight: 700;
}

.option[aria-pressed='true'] {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
