.row {
  display: flex;
  align-items: center;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
  transition: border-color var(--duration-fast);
}

.row:where(:has(> button:hover)),
.selected {
  border-color: var(--color-border-strong);
  background: var(--color-surface-elevated);
}

.live {
  border-color: var(--color-primary);
  background: var(--color-surface-live);
}

.content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
  min-height: 70px;
  padding: var(--space-md) var(--space-sm) var(--space-md) 14px;
  border-radius: inherit;
  scroll-margin-block: var(--space-lg);
}

.labels {
  flex: 1;
  min-width: 0;
}

.trailing {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding-right: 10px;
}
