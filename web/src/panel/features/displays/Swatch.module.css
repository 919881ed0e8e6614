.swatch {
  display: grid;
  place-items: center;
  height: var(--size-touch-target);
  border: 1px solid var(--color-track);
}

.swatch:hover {
  border-color: var(--color-text-muted);
}

.swatch[aria-pressed='true'] {
  box-shadow:
    0 0 0 2px var(--color-surface),
    0 0 0 4px var(--color-primary);
}

.circle {
  width: var(--size-touch-target);
  border-radius: 50%;
}

.tile {
  width: calc((100% - 4 * var(--space-sm)) / 5);
  border-radius: var(--radius-tile);
}
