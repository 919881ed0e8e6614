.popover {
  composes: surface from './floatingSurface.module.css';
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 360px;
  max-height: var(--radix-popover-content-available-height);
  padding: 20px;
}
