/* A display in miniature. */
.frame {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-md);
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-card);
  background: var(--color-black);
}

.picker {
  composes: frame;
  border-style: dashed;
  background: var(--color-surface-inset);
}
