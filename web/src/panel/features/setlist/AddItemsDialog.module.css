.results {
  height: 44vh;
  min-height: 220px;
}

.badge {
  display: grid;
  place-items: center;
  min-width: 28px;
  height: 28px;
  margin-right: var(--space-sm);
  border: 1.5px solid var(--color-text-muted);
  border-radius: var(--radius-pill);
  font-weight: 700;
}

.selected {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}
