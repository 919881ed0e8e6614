.progress {
  width: 280px;
}

.failure {
  margin: auto;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
