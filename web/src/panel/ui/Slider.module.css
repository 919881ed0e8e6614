.value {
  font-family: var(--font-family-mono);
  font-size: var(--font-caption);
}

.slider {
  position: relative;
  display: flex;
  align-items: center;
  height: 32px;
  cursor: pointer;
  touch-action: none;
}

.track {
  position: relative;
  flex: 1;
  height: 6px;
  border-radius: var(--radius-pill);
  background: var(--color-track);
}

.range {
  position: absolute;
  height: 100%;
  border-radius: inherit;
  background: var(--color-primary);
}

.thumb {
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--color-white);
}
