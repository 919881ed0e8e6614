/* Every dimension is in em, so font-size sets the tile's size. */
.tile {
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: center;
  gap: 0.06em;
  width: 1em;
  height: 1em;
  padding: 0 0.19em;
  border-radius: 0.28em;
  background: var(--color-surface-inset);
  color: var(--color-text-muted);
  font-size: var(--size-tile);
}

.centered {
  align-items: center;
}

.bar {
  height: 0.09em;
  border-radius: var(--radius-pill);
}
