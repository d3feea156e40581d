.slider {
  display: flex;
  align-items: center;
  gap: 8px;

  input {
    --focus-offset: 0;
    /* The filled part of the track ends under the center of the thumb. */
    --fill: calc(10px + (100% - 20px) * var(--fraction));
    flex: 1;
    width: 0;
    height: var(--touch-size);
    border-radius: var(--radius-small);
    background: linear-gradient(90deg, var(--primary) var(--fill), var(--outline-variant) 0)
      center / 100% 4px no-repeat;
    appearance: none;
    cursor: pointer;
    touch-action: pan-y;
  }

  input:disabled {
    opacity: 0.38;
  }

  input::-webkit-slider-thumb {
    width: 20px;
    height: 20px;
    border-radius: 50%;
    background: var(--primary);
    box-shadow: none;
    appearance: none;
  }

  input:active::-webkit-slider-thumb {
    scale: 1.2;
  }

  input::-moz-range-thumb {
    width: 20px;
    height: 20px;
    border: 0;
    border-radius: 50%;
    background: var(--primary);
  }
}

.slider-value {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
