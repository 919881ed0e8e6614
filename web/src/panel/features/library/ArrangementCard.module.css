.heading {
  flex: 1 0 auto;
}

.chip {
  display: flex;
  padding-left: var(--space-xs);
  border-radius: var(--radius-pill);
  color: var(--color-on-section);
}

.chipLabel {
  overflow: hidden;
  padding-right: 14px;
  border-radius: inherit;
  font-size: 14px;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}
