import type { VNode } from "preact";
import { useState } from "preact/hooks";

import type { NumberRange } from "../../src/models/fieldSchemas";

export interface SliderProps {
  label: string;
  name: string;
  value: number;
  range: NumberRange;
  disabled?: boolean;
  formatValue(value: number): string;
  /** Receives the value of each key press, and the last value of a drag. */
  onChange(value: number): void;
  /** Receives the intermediate values of a drag. */
  onDrag?(value: number): void;
}

/** An integer slider with its value as text. It ignores `value` during a drag. */
export function Slider({
  label,
  name,
  value,
  range: { min, max },
  disabled,
  formatValue,
  onChange,
  onDrag,
}: SliderProps): VNode {
  const [drag, setDrag] = useState<{ value: number; hasInput: boolean } | null>(null);
  const displayedValue = drag?.value ?? value;
  const fraction = max > min ? (displayedValue - min) / (max - min) : 0;

  function handleInput(inputValue: number): void {
    if (!drag) {
      onChange(inputValue);
      return;
    }
    // The first input is the jump to the pointer. That touch can still turn into a page scroll,
    // which cancels the pointer and must change nothing.
    if (drag.hasInput) {
      onDrag?.(inputValue);
    }
    setDrag({ value: inputValue, hasInput: true });
  }

  function finishDrag(): void {
    if (drag?.hasInput) {
      onChange(drag.value);
    }
    setDrag(null);
  }

  return (
    <span class="slider">
      <input
        type="range"
        aria-label={label}
        aria-valuetext={formatValue(displayedValue)}
        name={name}
        min={min}
        max={max}
        value={displayedValue}
        disabled={disabled}
        style={{ "--fraction": String(fraction) }}
        onInput={(event) => handleInput(event.currentTarget.valueAsNumber)}
        onPointerDown={() => setDrag({ value, hasInput: false })}
        onPointerUp={finishDrag}
        onPointerCancel={() => setDrag(null)}
        onBlur={finishDrag}
      />
      <span class="slider-value" aria-hidden="true">
        {formatValue(displayedValue)}
      </span>
    </span>
  );
}
