.grid {
  display: grid;
  flex: 1;
  grid-auto-rows: max-content;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: var(--space-md);
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.card {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
}

.card:hover {
  border-color: var(--color-border-strong);
}

.preview {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  background: var(--color-surface-inset);
}

.excerpt {
  display: -webkit-box;
  margin: 0 var(--space-lg);
  overflow: hidden;
  color: var(--color-text-secondary);
  font-weight: 700;
  text-align: center;
  white-space: pre-line;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

.footer {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-md) var(--space-md) var(--space-lg);
}

.footer > button {
  position: relative;
}

.link {
  flex: 1;
  min-width: 0;
  color: inherit;
  text-decoration: none;
}

/* Extends the link over the whole card. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}
