.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 180px 44px;
  align-items: baseline;
  gap: 6px var(--space-md);
}

.list {
  margin: 0 calc(-1 * var(--space-sm));
  padding: 0;
  list-style: none;
}

.row {
  composes: columns;
  width: 100%;
  padding: 10px var(--space-sm) var(--space-md);
  border: 0;
  border-radius: var(--radius-tile);
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.row:hover {
  background: var(--color-surface-elevated);
}

.author {
  margin-inline-start: 10px;
  font-weight: 500;
}

.number {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 6px;
}

.count {
  text-align: end;
}

.bar {
  grid-column: 1 / -1;
  min-width: 6px;
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--color-primary);
}
