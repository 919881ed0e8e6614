/* Two lines, so that the narrow setlist pane shows a whole matching lyric line. */
.description {
  display: -webkit-box;
  overflow: hidden;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
