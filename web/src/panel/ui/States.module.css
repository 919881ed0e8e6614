.state {
  --size-tile: 80px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-lg);
  max-width: 460px;
  margin: auto;
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
}

.state > :is(h2, p) {
  text-wrap: balance;
}

.state > h2 + p {
  margin-top: calc(-1 * var(--space-sm));
}

.actions {
  margin-top: var(--space-sm);
}
