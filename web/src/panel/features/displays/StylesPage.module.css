.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(354px, 33%);
  align-items: start;
  gap: var(--space-xl);
}

.preview {
  position: sticky;
  top: var(--space-xl);
}
