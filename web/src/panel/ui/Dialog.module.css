.overlay {
  position: fixed;
  inset: 0;
  z-index: 20;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--space-xl);
  background: var(--color-scrim);
}

.dialog {
  composes: surface from './floatingSurface.module.css';
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 460px;
  max-width: 100%;
  max-height: 100%;
  padding: var(--space-xl);
}

.wide {
  width: 680px;
}

.title {
  padding-right: var(--size-touch-target);
}

.close {
  position: absolute;
  top: var(--space-lg);
  right: var(--space-lg);
}
