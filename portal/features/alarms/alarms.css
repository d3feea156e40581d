.alarm-card {
  position: relative;
  display: grid;
  grid-template-rows: 1fr auto;
  color: var(--text);

  &[data-enabled="false"] {
    --text: var(--text-inactive);
    --text-secondary: var(--text-inactive);
  }

  .switch {
    position: absolute;
    top: 18px;
    right: 20px;
  }
}

.alarm-details {
  --focus-offset: -2px;
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 16px 20px 12px;
  border-radius: var(--radius-large) var(--radius-large) 0 0;

  .time-digits {
    font-size: 3rem;
  }

  strong {
    color: var(--text);
  }
}

.alarm-actions {
  --focus-offset: -2px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px;
  border-top: 1px solid var(--divider);
}

.alarm-editor {
  gap: 4px;

  .pane-header {
    position: sticky;
    z-index: 2;
    top: 0;
    background: var(--background);
  }
}

.time-card {
  container-type: inline-size;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-self: start;
  padding: clamp(12px, 4vw, 24px);
}

.alarm-time {
  position: relative;
  margin-bottom: 16px;
  padding: 10px 0 18px;
  border-radius: var(--radius-medium);
  background: var(--background);
  font-size: min(28cqw, 7rem);
  line-height: 1;
  text-align: center;

  .time-period {
    color: var(--text-secondary);
    font-size: 0.28em;
  }

  /* A touch opens the system's picker. With a mouse the time is typed, so the input appears. */
  @media (pointer: fine) {
    input {
      padding: 0 8cqw;
      border-radius: inherit;
      background: inherit;
      font-size: 0.6em;
      text-align: center;
    }

    input:focus-within {
      opacity: 1;
    }
  }

  ::-webkit-datetime-edit-text {
    position: relative;
    top: -0.11em;
  }

  ::-webkit-calendar-picker-indicator {
    font-size: 1.5rem;
  }
}

.weekdays {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, var(--touch-size)));
  justify-content: space-between;
  gap: 16px 4px;
  margin-bottom: 28px;
  font-size: var(--font-label);
  font-weight: 500;
  text-align: center;

  p {
    grid-column: 1 / -1;
  }
}

.weekday {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border: 1px solid var(--outline-variant);
  border-radius: 50%;
  color: var(--text-secondary);

  &:has(:checked) {
    border-color: transparent;
    background: var(--primary);
    color: var(--on-primary);
  }
}

/* Anchored to the top, so that the search field stays in place when results appear. */
dialog:has(.sound-options) {
  max-height: 88%;
  margin-top: 6vh;
}

.sound-options {
  margin: 0 -16px;

  .row {
    min-height: var(--touch-size);
  }

  .search-field {
    margin: 4px 12px 0;
    background: var(--background);
  }

  .state-message {
    padding-block: 0;
  }
}
