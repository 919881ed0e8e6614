.region {
  position: fixed;
  inset: auto var(--space-xl) 96px;
  z-index: 30;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  composes: surface from './floatingSurface.module.css';
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: 620px;
  padding: 6px 6px 6px 20px;
  pointer-events: auto;
}

.toast.error {
  border-color: var(--color-error);
}
