.track {
  flex: none;
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--color-track);
}

.fill {
  height: 100%;
  border-radius: inherit;
  background: var(--color-primary);
  transition: width var(--duration-slow);
}
