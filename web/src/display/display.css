/* The page has no background, so that a stream overlay is transparent from its first frame. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
