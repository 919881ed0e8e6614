.notice {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  min-height: 52px;
  padding: var(--space-xs) var(--space-lg);
  border: 1px solid color-mix(in srgb, currentcolor 45%, transparent);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
}

.message {
  flex: 1;
  padding: var(--space-sm) 0;
  color: var(--color-text);
  overflow-wrap: anywhere;
}

.info {
  color: var(--color-text-muted);
}

.warning {
  color: var(--color-primary);
}

.error {
  color: var(--color-error);
}
