.page {
  position: relative;
  height: 100%;
  color: var(--color-text);
  font-family: 'Bricolage Grotesque', sans-serif;
  font-size: calc(10px + 1.1vmin);
  font-weight: 500;
  -webkit-tap-highlight-color: transparent;
}

.hiddenCursor {
  cursor: none;
}

.toolbar {
  position: absolute;
  right: 5%;
  bottom: 5%;
  left: 5%;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
}

.control {
  box-sizing: border-box;
  min-height: var(--size-touch-target);
  margin: 0.25em;
  padding: 0.7em 1.3em;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  color: var(--color-text);
  font: inherit;
  line-height: 1.3;
}

.control:focus {
  outline: none;
  box-shadow:
    0 0 0 2px var(--color-background),
    0 0 0 4px var(--color-primary);
}

.notice {
  composes: control;
}

.button {
  composes: control;
  font-weight: 700;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

.primaryButton {
  composes: button;
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.codeInput {
  composes: control;
  width: 11em;
  margin-left: 0.75em;
  background: var(--color-surface-inset);
  font-family: 'Martian Mono', monospace;
  text-align: center;
  text-transform: uppercase;
}

.error {
  width: 100%;
  margin: 0 0 0.5em;
  color: var(--color-error);
  text-align: center;
}
