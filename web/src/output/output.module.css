.canvas {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  letter-spacing: normal;
  /* Unhinted glyph widths scale linearly, so small previews match the measured layout. */
  text-rendering: geometricPrecision;
}

.layer,
.messageButton {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.messageButton {
  padding: 0;
  border: 0;
  background: none;
  cursor: inherit;
}

.node,
.text {
  position: absolute;
}

.text {
  margin: 0;
  white-space: pre;
}

.visible {
  animation: fade-in var(--duration-crossfade) ease-out;
}

.hidden {
  opacity: 0;
  transition: opacity var(--duration-crossfade) ease-in;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  .visible,
  .hidden {
    animation: none;
    transition: none;
  }
}
