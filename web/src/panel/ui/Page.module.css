.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-width: 820px;
  min-height: 100%;
  margin: 0 auto;
  padding: var(--space-xl);
}

.wide {
  max-width: 1240px;
}

.fixedHeight {
  height: 100%;
  padding-bottom: 0;
}

.titles {
  flex: 1;
  min-width: 160px;
}

.standalone {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-xl);
  max-width: 460px;
  min-height: 100%;
  margin: 0 auto;
  padding: var(--space-xl);
}
