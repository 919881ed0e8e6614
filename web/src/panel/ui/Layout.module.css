.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.row {
  flex-flow: row wrap;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 200px), 1fr));
}

.card {
  padding: 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
}
