/* RingingBanner sets --primary and --on-primary to the alarm's colors. */
.ringing {
  position: sticky;
  z-index: 3;
  top: 8px;
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
  padding: 16px;
  border-radius: var(--radius-large);
  background: var(--on-primary);
  color: var(--primary);
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  animation: enter var(--duration);

  dialog & {
    top: 0;
    border-radius: 0;
  }

  .time-digits {
    font-size: 2.5rem;
  }
}

.ringing-summary,
.ringing-actions {
  display: flex;
  flex: 1 1 18rem;
  align-items: center;
  gap: 8px;
}

.ringing-label {
  flex: 1;
  font-size: 1.125rem;
  line-height: 1.25;
}

.ringing-actions {
  flex-wrap: wrap;

  .button {
    --icon-size: clamp(18px, 5.5vw, 24px);
    flex: auto;
    min-height: 56px;
    padding: 0 8px;
    font-size: clamp(0.875rem, 4vw, 1rem);
  }
}
