.menu {
  composes: surface from './floatingSurface.module.css';
  min-width: 210px;
  max-width: 360px;
  max-height: min(440px, var(--radix-dropdown-menu-content-available-height));
  padding: 6px;
}

.item {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  min-height: var(--size-touch-target);
  padding: 0 14px;
  border-radius: var(--radius-field);
  cursor: pointer;
  overflow-wrap: anywhere;
}

.item[data-highlighted] {
  outline: none;
  background: var(--color-border);
}

.item[data-disabled] {
  opacity: 0.4;
  cursor: default;
}

.item[aria-checked='true'] {
  color: var(--color-primary);
  font-weight: 700;
}

.destructive {
  color: var(--color-error);
}

.select {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}
