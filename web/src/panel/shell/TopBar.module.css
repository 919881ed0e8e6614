/* Equal side columns keep the navigation still when a label or a count changes. */
.bar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  padding: 9px 20px;
  border-bottom: 1px solid var(--color-border);
}

.side {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.side:first-child > button {
  flex: initial;
  min-width: 0;
}

.side:last-child {
  justify-content: flex-end;
}

.wordmark {
  flex: none;
  margin-right: var(--space-md);
}

.navigation {
  display: flex;
  gap: var(--space-xs);
}

.link {
  padding: 0 var(--space-lg);
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  font-weight: 700;
  line-height: 40px;
}

.link:hover {
  color: var(--color-text);
}

.link.active {
  background: var(--color-primary-tint);
  color: var(--color-primary);
}

@media (width < 1280px) {
  .bar .wordmark,
  .bar .followers {
    display: none;
  }

  .link {
    padding: 0 var(--space-md);
  }
}

@media (width < 1000px) {
  .bar {
    grid-template-columns: minmax(0, 1fr) auto;
  }

  .navigation {
    grid-area: 2 / 1 / 3 / 3;
    justify-content: center;
  }
}

@media print {
  .bar {
    display: none;
  }
}
