.fieldRow {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: var(--space-md);
}

.keyRow {
  composes: fieldRow;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
}

/* A wrapped label would push its field out of line with the others. */
@media (width < 1200px) {
  .fieldRow:not(.keyRow) {
    grid-template-columns: minmax(0, 1fr);
  }
}

div.section {
  padding-top: var(--space-sm);
}

.sectionHeader {
  margin: 0 -10px -6px 0;
}

.typeButton {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: 60%;
  min-height: var(--size-touch-target);
  margin-right: auto;
  border-radius: var(--radius-badge);
}

.typeDot {
  flex: none;
  width: 12px;
  height: 12px;
  border-radius: 50%;
}
