.face {
  position: absolute;
  inset: 0;
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  justify-content: center;
  padding: var(--space-md);
  text-align: center;
}

.caption {
  color: var(--color-text-muted);
  font-size: max(var(--font-caption), 4.5cqw);
  font-weight: 700;
  overflow-wrap: anywhere;
}

.time {
  font-family: var(--font-family-mono);
  font-size: 14cqw;
  font-weight: 500;
  line-height: 1.25;
  letter-spacing: -0.03em;
}

.overtime {
  color: var(--color-error);
}
