.target {
  position: fixed;
  inset: 0;
  z-index: 40;
  display: flex;
  background: var(--color-scrim);
  backdrop-filter: blur(14px);
  /* An open dialog disables pointer events on the body. */
  pointer-events: auto;
}

.target::before {
  position: absolute;
  inset: var(--space-xl);
  border: 2px dashed var(--color-primary);
  border-radius: var(--radius-dock);
  content: '';
}

/* A child under the pointer would send the target a dragleave event. */
.target > * {
  pointer-events: none;
}
