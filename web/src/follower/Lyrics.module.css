.heading {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 20px;
  font-size: 0.9375rem;
}

.section {
  flex: none;
  max-width: 50%;
  padding: 6px 13px;
  border-radius: var(--radius-field);
  color: var(--color-on-section);
  font-weight: 700;
}

.title {
  color: var(--color-text-muted);
  font: inherit;
}

.lines {
  display: grid;
  gap: 0.5em;
}

.line {
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.18;
  text-wrap: balance;
}

.originalLine {
  margin-top: 0.25em;
  color: var(--color-text-muted);
  font-size: max(0.52em, 0.9375rem);
}

.credits {
  /* Reserved, so that the lyrics do not move when the notice appears. */
  min-height: 2.7em;
  margin-top: var(--space-xl);
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}
