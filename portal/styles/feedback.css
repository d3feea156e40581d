@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.spinner {
  width: 40px;
  height: 40px;
  margin: 64px auto;
  border: 4px solid var(--field);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

.notice {
  padding: 12px 16px;
  border-radius: var(--radius-medium);
  background: var(--card);
  font-size: var(--font-label);

  &.error {
    background: var(--error-container);
    color: var(--on-error-container);
  }
}

.state-message {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 24rem;
  margin: 0 auto;
  padding: 48px 16px;
  text-align: center;
  text-wrap: balance;

  > .icon {
    --icon-size: 40px;
    margin-bottom: 12px;
    padding: 24px;
    border-radius: 28px;
    background: var(--card);
    color: var(--primary);
  }

  .button {
    margin-top: 12px;
  }
}

dialog {
  --card: var(--raised);
  --divider: transparent;
  width: 25rem;
  max-width: calc(100% - 32px);
  margin: auto;
  border: 0;
  border-radius: 28px;
  background: var(--card);
  color: var(--text);
  overscroll-behavior: contain;
  scroll-padding-bottom: 5rem;
  animation: enter var(--duration);

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  form {
    display: grid;
    gap: 16px;
    padding: 24px 24px 0;
  }

  .text-field {
    margin-top: 8px;
  }
}

.dialog-actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  margin: 0 -24px;
  padding: 8px 24px 24px;
  background: var(--card);
}
