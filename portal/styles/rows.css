.row {
  display: flex;
  align-items: center;
  gap: 0 16px;
  width: 100%;
  min-height: 60px;
  padding: 4px 16px;

  &:focus-visible {
    border-radius: var(--radius-large);
    outline-offset: -2px;
  }

  &.warning {
    color: var(--error);
  }

  > .icon {
    color: var(--text-secondary);
  }

  .slider-value {
    min-width: 2.75rem;
    font-size: var(--font-label);
    font-weight: 500;
    text-align: end;
  }

  .field-error {
    width: 100%;
    padding: 0 0 8px 40px;
  }
}

.card .row ~ :is(.row, .pager) {
  border-top: 1px solid var(--divider);
}

.row-text {
  display: grid;
  flex: 1;
  padding: 8px 0;
}

.row-description {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

/* The label takes the spare width of a shared line, so a control grows only on its own line. */
.wrapping {
  flex-wrap: wrap;

  &:has(:disabled) {
    color: var(--text-inactive);
  }

  .row-text {
    flex: 999 1 auto;
    min-width: 5.5rem;
  }

  .slider {
    flex: 1 0 clamp(11.5rem, 45%, 20rem);
  }

  .segments,
  .swatches,
  .picker {
    flex-grow: 1;
    margin-block: 6px;
  }
}

.link-row {
  min-height: 64px;
  border-radius: var(--radius-large);

  &[aria-current="true"] {
    --text-secondary: var(--on-tonal);
    background: var(--tonal);
  }
}
