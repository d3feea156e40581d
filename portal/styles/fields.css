.picker {
  flex: none;
  min-width: 6rem;
  height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-medium);
  background: var(--field);
  appearance: none;
}

::-webkit-calendar-picker-indicator {
  opacity: 0.7;
  cursor: pointer;
}

.text-field-box {
  --accent: var(--text-secondary);
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 16px;
  border: 1px solid var(--accent);
  border-radius: var(--radius-small);
  white-space: nowrap;

  &:focus-within {
    --accent: var(--primary);
    box-shadow: inset 0 0 0 1px var(--accent);
  }

  &:has([aria-invalid="true"]) {
    --accent: var(--error);
    margin-bottom: 4px;
  }

  label {
    position: absolute;
    top: -0.75em;
    left: 12px;
    padding: 0 4px;
    background: var(--card);
    color: var(--accent);
    font-size: var(--font-caption);
  }

  input {
    flex: 1;
    width: 0;
    height: 54px;
    outline: 0;
  }

  + .field-error {
    padding: 0 16px;
  }
}

.field-error {
  color: var(--error);
  font-size: var(--font-caption);
}
