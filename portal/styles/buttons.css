.button,
.icon-button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border-radius: var(--radius-full);

  &:disabled {
    opacity: 0.38;
  }
}

.button {
  --icon-size: 18px;
  gap: 8px;
  min-height: 40px;
  padding: 0 20px;
  font-size: var(--font-label);
  font-weight: 500;
  white-space: nowrap;
}

/* Extends the touch target of a 40 px control to 48 px. */
.button::after,
.segment::after {
  content: "";
  position: absolute;
  inset: -4px 0;
}

.icon-button {
  width: var(--touch-size);
  height: var(--touch-size);
}

.text {
  padding: 0 12px;
  color: var(--primary);
}

.filled {
  background: var(--primary);
  color: var(--on-primary);
}

.tonal {
  background: var(--tonal);
  color: var(--on-tonal);
}

.outlined {
  border: 2px solid;
}
