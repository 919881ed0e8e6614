.bar {
  position: sticky;
  bottom: max(20px, env(safe-area-inset-bottom));
  display: flex;
  gap: 10px;
  margin-bottom: max(20px, env(safe-area-inset-bottom));
  padding: var(--space-lg);
  border: 1px solid var(--color-border);
  border-top-color: var(--color-border-strong);
  border-radius: var(--radius-dock);
  background: var(--color-surface);
  font-size: 1.0625rem;
}

.icon {
  flex: none;
  margin-top: 1px;
  color: var(--color-primary);
}

/* Three rows high. Longer text overflows at the top, so the newest words stay visible. */
.viewport {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: flex-end;
  height: 4.05em;
  overflow: hidden;
}

.text {
  flex: 1 0 auto;
  overflow-wrap: anywhere;
}

.interim {
  color: var(--color-text-muted);
}
