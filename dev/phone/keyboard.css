#keyboard {
  position: fixed;
  inset: auto 0 0;
  align-content: center;
  background: #2c2c2e;
  color: #aeaeb2;
  font: 13px system-ui;
  text-align: center;
}
