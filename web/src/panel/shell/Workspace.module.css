.workspace {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.content {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}
