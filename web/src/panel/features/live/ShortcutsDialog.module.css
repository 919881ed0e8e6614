.shortcut {
  padding-top: var(--space-xs);
  border-top: 1px solid var(--color-border);
}
