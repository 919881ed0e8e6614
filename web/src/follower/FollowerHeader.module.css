.header {
  position: sticky;
  top: max(var(--space-md), env(safe-area-inset-top));
  z-index: 1;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-header);
  margin-top: max(var(--space-md), env(safe-area-inset-top));
  padding: 6px var(--space-sm) 6px 20px;
  border: 1px solid var(--color-border);
  border-top-color: var(--color-border-strong);
  border-radius: var(--radius-pill);
  background: var(--color-surface-translucent);
  backdrop-filter: blur(16px);
}

.titles {
  flex: 1;
  min-width: 0;
}

.roomName,
.status {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.roomName {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.25;
}

.status {
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

.status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
}

.connecting::before {
  background: var(--color-text-muted);
}

.live::before {
  background: var(--color-online);
}

.offline::before {
  background: var(--color-error);
}
