.fieldRow {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: var(--space-md);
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
