.page {
  display: grid;
  grid-template:
    'setlist slides outputs' minmax(0, 1fr)
    'transport transport transport' auto
    / clamp(290px, 24%, 380px) minmax(0, 1fr) clamp(260px, 25%, 480px);
  height: 100%;
}

.setlist {
  position: relative;
  grid-area: setlist;
  container-type: inline-size;
  min-height: 0;
  border-right: 1px solid var(--color-border);
}

.slides {
  position: relative;
  display: flex;
  flex-direction: column;
  grid-area: slides;
  min-height: 0;
}

.outputs {
  display: grid;
  grid-area: outputs;
  grid-auto-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
  padding: var(--space-lg);
  overflow-y: auto;
  border-left: 1px solid var(--color-border);
}

.transport {
  grid-area: transport;
  min-width: 0;
}

@media (width < 1000px) {
  .page {
    grid-template:
      'setlist slides' minmax(0, 1fr)
      'outputs outputs' 200px
      'transport transport' auto
      / 290px minmax(0, 1fr);
  }

  .outputs {
    grid-auto-flow: column;
    padding-bottom: 0;
    border-top: 1px solid var(--color-border);
    border-left: 0;
  }
}
