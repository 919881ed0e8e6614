.screen {
  display: grid;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-field);
  background: var(--color-surface-inset);
}

.prompt {
  place-self: center;
  padding: var(--space-lg);
  text-align: center;
}
