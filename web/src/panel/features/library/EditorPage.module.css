.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: var(--space-lg);
}

/* Keeps a focused control clear of the dock. */
.columns :is(input, textarea, button) {
  scroll-margin-bottom: 120px;
}

.aside {
  position: sticky;
  top: var(--space-lg);
}

.dock {
  position: sticky;
  bottom: var(--space-md);
  margin-top: auto;
  padding: 10px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-dock);
  background: var(--color-surface);
  box-shadow: 0 12px 24px 12px var(--color-background);
}

button.saveButton {
  min-width: 160px;
  margin-left: auto;
}
