.segments {
  display: flex;
}

.segment {
  --focus-offset: -4px;
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-width: var(--touch-size);
  min-height: 40px;
  padding: 0 clamp(8px, 8vw - 18px, 16px);
  border: 1px solid var(--outline);
  font-size: var(--font-label);
  font-weight: 500;
  line-height: 1.1;
  text-align: center;
  overflow-wrap: normal;

  & + & {
    border-left: 0;
  }

  &:first-child {
    border-radius: 20px 0 0 20px;
  }

  &:last-child {
    border-radius: 0 20px 20px 0;
  }

  &[aria-current="page"],
  &:has(:checked) {
    background: var(--tonal);
    color: var(--on-tonal);
  }

  &:has(:disabled) {
    opacity: 0.38;
    pointer-events: none;
  }
}

/* The input is the touch target, ::before the track and ::after the thumb. */
.switch {
  --focus-offset: -4px;
  position: relative;
  flex: none;
  width: 68px;
  height: var(--touch-size);
  margin: 0 -8px;
  border-radius: var(--radius-full);
  appearance: none;
  cursor: pointer;

  &::before,
  &::after {
    content: "";
    position: absolute;
    border-radius: inherit;
    transition: var(--duration);
  }

  &::before {
    inset: 8px;
    border: 2px solid var(--outline);
    background: var(--field);
  }

  &::after {
    inset: 16px 36px 16px 16px;
    background: var(--outline);
  }

  &:checked::before {
    border-color: transparent;
    background: var(--primary);
  }

  &:checked::after {
    inset: 12px 12px 12px 32px;
    background: var(--on-primary);
  }
}

.radio {
  flex: none;
  width: 20px;
  height: 20px;
  padding: 3px;
  border: 2px solid var(--outline);
  border-radius: 50%;
  appearance: none;

  &:checked {
    border-color: var(--primary);
    background: var(--primary) content-box;
  }
}

.swatches {
  display: flex;
  justify-content: space-between;
  margin: 0 -8px;
}

.swatch {
  --icon-size: 18px;
  --focus-offset: 0;
  position: relative;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--text-secondary);

  &::before,
  .icon {
    grid-area: 1 / 1;
  }

  &::before {
    content: "";
    width: 28px;
    height: 28px;
    border-radius: 50%;
    background: var(--swatch);
    box-shadow: 0 0 0 1px var(--outline-variant);
  }

  &[data-selected="true"]::before {
    box-shadow:
      0 0 0 3px var(--card),
      0 0 0 5px var(--text);
  }
}
