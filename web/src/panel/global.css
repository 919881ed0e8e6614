@import '@fontsource/bricolage-grotesque/500.css';
@import '@fontsource/bricolage-grotesque/700.css';
@import '@fontsource/bricolage-grotesque/800.css';
@import '@fontsource/martian-mono/500.css';

:root {
  --font-family-mono: 'Martian Mono', ui-monospace, monospace;
  color-scheme: dark;
  scrollbar-color: var(--color-track) transparent;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  background:
    radial-gradient(
      60% 46% at 24% 0,
      color-mix(in srgb, var(--color-glow-primary) 20%, transparent),
      transparent 75%
    ),
    radial-gradient(
      34% 34% at 100% 42%,
      color-mix(in srgb, var(--color-glow-secondary) 9%, transparent),
      transparent 75%
    ),
    var(--color-background);
  color: var(--color-text);
  font:
    500 var(--font-body) / 1.35 'Bricolage Grotesque',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
fieldset {
  margin: 0;
  padding: 0;
}

ul,
ol {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  text-align: inherit;
}

button:disabled {
  cursor: default;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

::selection {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

::placeholder {
  color: var(--color-text-muted);
  opacity: 1;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
