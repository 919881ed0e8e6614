.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  padding: var(--space-xxl) 14px 56px;
  overflow-wrap: anywhere;
}

.image {
  align-self: center;
  max-width: 100%;
  max-height: 70vh;
  border-radius: var(--radius-field);
}

.timer {
  font-size: 0.75em;
  font-weight: 700;
  text-align: center;
}

.timerValue {
  font-family: 'Martian Mono', monospace;
  font-size: min(15vw, 6rem);
  font-weight: 500;
}
