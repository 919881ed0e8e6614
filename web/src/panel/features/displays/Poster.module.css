.poster {
  display: none;
}

@media print {
  html:has(.poster),
  body:has(.poster) {
    background: none;
    color-scheme: light;
  }

  body:has(.poster) > :not(.poster) {
    display: none;
  }

  .poster {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 5mm;
    height: 100vh;
    padding: 0 15mm;
    color: var(--color-black);
    font-size: 16pt;
    text-align: center;
    text-wrap: balance;
  }
}

.roomName {
  font-size: 20pt;
  font-weight: 700;
}

.heading {
  font-size: 42pt;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.05;
}

.qrCode {
  width: 100mm;
  height: 100mm;
  margin: 7mm;
}

.code {
  font-family: var(--font-family-mono);
  font-size: 40pt;
  letter-spacing: 0.12em;
}
