/* Scrolls by itself, so that the search field stays in view. It extends over the pane's padding. */
.content {
  position: relative;
  flex: 1;
  margin: calc(-1 * var(--space-sm)) calc(-1 * var(--space-lg)) calc(-1 * var(--space-lg));
  padding: var(--space-md) var(--space-lg) var(--space-lg);
  overflow-y: auto;
}
