/* The padding leaves room for the focus outline of a row. */
.viewport {
  flex: 1;
  min-height: 0;
  margin: -4px -4px 0;
  padding: 4px 4px 0;
  overflow-y: auto;
  /* A compositor layer, so that scrolling does not repaint the gradient behind the rows. */
  will-change: scroll-position;
}

.rows {
  position: relative;
}

.row {
  position: absolute;
  width: 100%;
}
