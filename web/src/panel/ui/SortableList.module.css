.item {
  position: relative;
  max-width: 100%;
  border-radius: var(--radius-card);
}

.dragging {
  z-index: 1;
  background: var(--color-surface-elevated);
  box-shadow: 0 8px 28px var(--color-scrim);
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 38px;
  border-radius: var(--radius-badge);
  opacity: 0.65;
  cursor: grab;
  touch-action: none;
}

.handle:hover,
.handle:focus-visible {
  opacity: 1;
}

.dragging .handle {
  cursor: grabbing;
}
