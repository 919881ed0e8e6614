.grid {
  display: grid;
  flex: 1;
  grid-auto-rows: max-content;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 14px;
  padding: 10px 20px 76px;
  overflow-y: auto;
  scroll-padding: 20px;
}

.singleCard {
  grid-template-columns: minmax(0, 480px);
}
