/* The element selectors outrank the colours of the kit's Card and Button. */
div.microphoneOn,
button.microphoneOn {
  border-color: var(--color-error);
  background: var(--color-error-tint);
}

.transcript {
  flex: 1;
  min-height: 0;
  margin-bottom: var(--space-xl);
}

/* A reversed column stays scrolled to its end as words arrive, unless the reader scrolls back. */
.lines {
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
  font-size: var(--font-title);
  line-height: 1.35;
}

.interim {
  color: var(--color-text-muted);
}
