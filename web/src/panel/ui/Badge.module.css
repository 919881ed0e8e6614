.key {
  display: inline-block;
  flex: none;
  min-width: 30px;
  padding: 0 7px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-badge);
  color: var(--color-text-muted);
  font: 500 12px / 25px var(--font-family-mono);
  text-align: center;
}

.dot {
  display: inline-block;
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

.online {
  background: var(--color-online);
}

.primary {
  background: var(--color-primary);
}

.muted {
  background: var(--color-text-muted);
}

.error {
  background: var(--color-error);
}
