.pill {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  height: var(--size-touch-target);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-pill);
  font-weight: 700;
  line-height: 1.1;
  white-space: nowrap;
}

.offline {
  border-color: transparent;
  background: var(--color-offline-banner);
  color: var(--color-white);
}

.count {
  display: block;
  font-size: var(--font-overline);
  font-weight: 500;
}
