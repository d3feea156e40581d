.shell {
  max-width: 64.5rem;
  margin: 0 auto;
  /* The bottom padding lets the last row scroll clear of a toast. */
  padding: 0 16px 88px;
}

.header {
  display: flex;
  align-items: center;
  min-height: 64px;
  margin: 0 -12px 8px 0;
  white-space: nowrap;

  h1 {
    flex: 1;
    overflow: hidden;
    margin-left: 12px;
    text-overflow: ellipsis;
  }
}

.connection {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: 4px;

  &::before {
    content: "";
    border: 4px solid;
    border-radius: 50%;
  }

  &[data-state="connected"]::before {
    color: var(--success);
  }

  &[data-state="lost"] {
    color: var(--error);
  }
}

.tab-bar {
  @media (min-width: 48rem) {
    width: calc(50% - var(--gap) / 2);
  }

  .segment {
    flex: 1;
    padding: 0;
  }
}

.toast-host {
  position: fixed;
  z-index: 4;
  inset: auto 16px 16px;
  max-width: 28rem;
  margin: 0 auto;
}

.toast {
  display: flex;
  align-items: center;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  background: var(--field);
  color: var(--text);
  font-size: var(--font-label);
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  animation: enter var(--duration);

  p {
    flex: 1;
    padding: 10px 8px;
  }
}
