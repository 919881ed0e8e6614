.files {
  border: 1.5px dashed var(--color-border-strong);
  border-radius: var(--radius-card);
  background: var(--color-surface-translucent);
}

/* A fixed height keeps Preview in view after a long paste. */
.paste textarea {
  height: 140px;
}
