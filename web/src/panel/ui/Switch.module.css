.row {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  min-height: var(--size-touch-target);
}

.track {
  flex: none;
  width: 50px;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-track);
  transition: background-color var(--duration-fast);
}

.track:disabled {
  opacity: 0.4;
}

.track[data-state='checked'] {
  background: var(--color-primary);
}

.thumb {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--color-white);
  transition: transform var(--duration-fast);
}

.thumb[data-state='checked'] {
  transform: translateX(20px);
}
