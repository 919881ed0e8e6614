.pane {
  height: 100%;
  padding: var(--space-lg);
}

.header {
  margin: -10px 0 -10px var(--space-xs);
}
