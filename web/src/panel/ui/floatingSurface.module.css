.surface {
  z-index: 20;
  overflow-y: auto;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: 0 18px 50px rgb(0 0 0 / 55%);
  animation: appear var(--duration-fast) ease-out;
}

.surface:focus-visible {
  outline: none;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
