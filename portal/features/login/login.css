.login {
  display: grid;
  justify-items: center;
  padding: max(24px, 18vh) 16px 24px;
  text-align: center;
  text-wrap: balance;

  h1 {
    margin: 16px 0 6px;
    font-size: 1.75rem;
  }

  .notice {
    width: 276px;
    margin: -8px 0 24px;
    font-variant-numeric: tabular-nums;
  }

  /* The active box shows the focus. */
  .pin-input {
    outline: 0;
  }
}

.pin-input {
  position: relative;
  display: flex;
  gap: 12px;
  margin: 32px 0;
}

.pin-box {
  display: grid;
  place-items: center;
  width: 60px;
  height: 72px;
  border: 2px solid var(--divider);
  border-radius: var(--radius-large);
  background: var(--card);
  transition: border-color var(--duration);

  &[data-filled="true"]::after {
    content: "";
    border: 5px solid;
    border-radius: 50%;
  }

  :focus ~ &[data-active="true"] {
    border-color: var(--primary);
  }

  :disabled ~ & {
    opacity: 0.38;
  }
}
