/* Aligned to the top, so that the form stays above an open keyboard. */
.page {
  width: 100%;
  max-width: 420px;
  margin: 0 auto;
  padding: 10vh 0 var(--space-xl);
}

.form {
  display: grid;
  gap: var(--space-md);
  margin-top: var(--space-xl);
  padding: var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
}

.label {
  display: block;
  margin-bottom: var(--space-sm);
  color: var(--color-text-muted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.input {
  width: 100%;
  padding: var(--space-md);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-field);
  background: var(--color-surface-inset);
  font-family: 'Martian Mono', monospace;
  font-size: 1.75rem;
  letter-spacing: 0.14em;
  text-align: center;
  text-transform: uppercase;
}

.input[aria-invalid='true'] {
  border-color: var(--color-error);
}

.error {
  color: var(--color-error);
  font-size: 0.875rem;
}

.submit {
  min-height: var(--size-button);
  border: 0;
  border-radius: var(--radius-button);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-size: 1.0625rem;
  font-weight: 700;
}
