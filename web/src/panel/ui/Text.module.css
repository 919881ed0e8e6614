.text {
  overflow-wrap: anywhere;
}

.display {
  font-size: var(--font-display);
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1.06;
}

.title {
  font-size: var(--font-title);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.heading {
  font-size: var(--font-heading);
  font-weight: 700;
}

.strong {
  font-size: 16px;
  font-weight: 700;
}

.body {
  font-size: var(--font-body);
}

.caption {
  color: var(--color-text-muted);
  font-size: var(--font-caption);
}

.overline {
  color: var(--color-text-muted);
  font-size: var(--font-overline);
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.code {
  font-family: var(--font-family-mono);
  font-size: 30px;
  letter-spacing: 0.1em;
}

.muted {
  color: var(--color-text-muted);
}

.primary {
  color: var(--color-primary);
}

.error {
  color: var(--color-error);
}

.singleLine {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
