.frame {
  display: grid;
  flex: none;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-field);
  background: var(--color-black);
}

.checkerboard {
  background: repeating-conic-gradient(#757575 0 25%, #868686 0 50%) 0 0 / 20px 20px;
}
