* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  font-weight: 500;
  line-height: 1.35;
  -webkit-tap-highlight-color: transparent;
}

body::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: -1;
  background:
    radial-gradient(75% 34% at 25% 0, rgba(255, 150, 40, 0.24), rgba(255, 150, 40, 0)),
    radial-gradient(55% 26% at 100% 42%, rgba(255, 92, 101, 0.08), rgba(255, 92, 101, 0));
}

#root {
  display: flex;
  flex-direction: column;
  max-width: 760px;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 max(var(--space-screen-margin), env(safe-area-inset-right)) 0
    max(var(--space-screen-margin), env(safe-area-inset-left));
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}
