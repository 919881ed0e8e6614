.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  min-height: 76px;
  padding: 20px 20px 6px;
}

.titles {
  flex: 1;
  min-width: 160px;
}

/* It floats over the grid, so the cards and buttons stay where they are when it appears. */
.returnToLive {
  position: absolute;
  bottom: var(--space-lg);
  left: 50%;
  z-index: 1;
  box-shadow: 0 8px 24px var(--color-scrim);
  transform: translateX(-50%);
}
