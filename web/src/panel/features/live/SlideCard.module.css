.card {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  min-height: 152px;
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-surface-inset);
  box-shadow: inset 0 0 0 1px var(--color-border);
  color: var(--color-text-secondary);
  transition: box-shadow var(--duration-fast);
}

.card:hover {
  box-shadow: 0 0 0 2px var(--color-border-strong);
}

.card[aria-current='true'] {
  outline-offset: 6px;
  background: var(--color-surface-live);
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 5px var(--color-primary),
    0 0 28px var(--color-primary-tint);
  color: var(--color-white);
}

.band {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  height: 28px;
  padding: 0 var(--space-md);
  color: var(--color-on-section);
  font-size: var(--font-caption);
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
}

.badge {
  padding: 2px 9px;
  border-radius: var(--radius-pill);
  background: var(--color-on-section);
  color: var(--color-primary);
  font-size: var(--font-overline);
}

.text {
  padding: 10px var(--space-md) var(--space-md);
  font-size: 17px;
  line-height: 1.3;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  white-space: pre-line;
}

.thumbnail {
  position: relative;
  aspect-ratio: 16 / 9;
}

.notes {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-top: auto;
  padding: var(--space-sm) var(--space-md);
  border-top: 1px solid var(--color-border);
  color: var(--color-text-muted);
  font-size: var(--font-caption);
  overflow-wrap: anywhere;
}
