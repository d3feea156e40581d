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
  const [dragValue, setDragValue] = useState<number | null>(null);
  const displayedValue = dragValue ?? value;
  const fraction = max > min ? (displayedValue - min) / (max - min) : 0;

  function handleInput(inputValue: number): void {
    if (dragValue === null) {
      onChange(inputValue);
    } else {
      setDragValue(inputValue);
      onDrag?.(inputValue);
    }
  }

  function finishDrag(): void {
    if (dragValue !== null && dragValue !== value) {
      onChange(dragValue);
    }
    setDragValue(null);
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
        onPointerDown={() => setDragValue(value)}
        onPointerUp={finishDrag}
        onPointerCancel={finishDrag}
        onBlur={finishDrag}
      />
      <span class="slider-value" aria-hidden="true">
        {formatValue(displayedValue)}
      </span>
    </span>
  );
}
