.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.frame {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-field);
  background: var(--color-surface-inset);
  color: var(--color-text-muted);
  transition: border-color var(--duration-fast);
}

.frame:focus-within {
  border-color: var(--color-primary);
}

.frame.invalid {
  border-color: var(--color-error);
}

.control {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 46px;
  color: var(--color-text);
  text-overflow: ellipsis;
}

.control:focus-visible {
  outline: none;
}

textarea.control {
  min-height: 96px;
  padding: var(--space-md) 0;
  line-height: 1.5;
  resize: vertical;
}

@supports (field-sizing: content) {
  textarea.control {
    field-sizing: content;
    max-height: 60vh;
    resize: none;
  }
}

.control::-webkit-search-cancel-button {
  display: none;
}
