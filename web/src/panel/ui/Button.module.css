.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  max-width: 100%;
  border: 1px solid transparent;
  font-weight: 700;
  white-space: nowrap;
  transition:
    background-color var(--duration-fast),
    filter var(--duration-fast);
}

.button:disabled {
  opacity: 0.4;
}

.button:enabled:hover {
  filter: brightness(1.12);
}

.button:enabled:active {
  filter: brightness(0.9);
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
}

.pill {
  min-height: var(--size-touch-target);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-pill);
}

.large {
  min-height: var(--size-button);
  padding: 0 var(--space-xl);
  border-radius: var(--radius-button);
  font-size: 17px;
}

.round {
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-pill);
}

.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.secondary {
  border-color: var(--color-border-strong);
}

.secondary.large,
.secondary:enabled:hover,
.plain:enabled:hover {
  background: var(--color-surface-elevated);
}

.text {
  color: var(--color-primary);
}

.text:enabled:hover {
  background: var(--color-primary-tint);
}

.plain {
  color: var(--color-text-muted);
}

.danger {
  background: var(--color-error-tint);
  color: var(--color-error);
}

.button.secondary.active,
.button.secondary[aria-pressed='true'] {
  border-color: var(--color-primary);
  background: var(--color-primary-tint);
  color: var(--color-primary);
}
