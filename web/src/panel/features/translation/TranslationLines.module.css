.lines {
  display: grid;
  grid-template-columns: minmax(0, 4fr) minmax(0, 5fr);
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  overflow-wrap: anywhere;
}
