.transport {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  padding: var(--space-md) 20px;
  border-top: 1px solid var(--color-border-strong);
  background: var(--color-surface);
}

.forward {
  min-width: 182px;
}

.nextSlide {
  flex: 1;
  min-width: 0;
  padding-left: 30px;
}

@media (width < 1280px) {
  .controls {
    flex-basis: 100%;
    order: 1;
  }
}
