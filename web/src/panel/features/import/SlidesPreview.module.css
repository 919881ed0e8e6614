.slides {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
  gap: var(--space-md);
}

.slide {
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-surface-elevated);
  overflow-wrap: anywhere;
}

.band {
  display: flex;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: 6px var(--space-lg);
  color: var(--color-on-section);
  font-size: var(--font-overline);
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.lyrics {
  padding: var(--space-lg);
  white-space: pre-line;
}
