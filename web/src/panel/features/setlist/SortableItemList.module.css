.options {
  display: grid;
  place-items: center;
  min-width: 30px;
  height: 38px;
  border-radius: var(--radius-badge);
  color: var(--color-text-muted);
}

.options:hover {
  color: var(--color-text);
}

.options > * {
  grid-area: 1 / 1;
}

li:hover .key,
li:not(:hover) .key + svg {
  visibility: hidden;
}
