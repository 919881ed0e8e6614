.live {
  color: var(--color-primary);
  font-weight: 700;
}

.tile {
  display: contents;
}

/* In a narrow setlist pane, the title needs the tile's width. */
@container (width < 320px) {
  .tile {
    display: none;
  }
}
