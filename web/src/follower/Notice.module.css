.notice {
  text-align: center;
  text-wrap: balance;
}

.title {
  margin: var(--space-md) 0 var(--space-sm);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.message {
  color: var(--color-text-muted);
  font-size: 1rem;
}
