.view {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  color: var(--color-text-muted);
}

.tile {
  position: relative;
  display: block;
  flex: none;
  width: var(--size-tile);
  height: var(--size-tile);
  overflow: hidden;
  border-radius: var(--radius-tile);
  background: var(--color-surface-inset);
}
