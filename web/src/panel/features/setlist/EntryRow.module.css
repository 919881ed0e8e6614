.live {
  color: var(--color-primary);
  font-weight: 700;
}
