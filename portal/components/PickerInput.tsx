import type { VNode } from "preact";
import { useState } from "preact/hooks";

interface PickerInputProps {
  type: "time" | "date" | "color";
  class: string;
  label: string;
  name: string;
  value: string;
  min?: string;
  required?: boolean;
  /** Receives only complete, valid values. */
  onChange(value: string): void;
}

/** An input with the system's picker. It ignores `value` while it is being edited. */
export function PickerInput({ label, value, onChange, ...attributes }: PickerInputProps): VNode {
  const [draft, setDraft] = useState<string | null>(null);

  function commitValue(input: HTMLInputElement): void {
    if (input.validity.valid) {
      onChange(input.value);
    }
  }

  return (
    <input
      {...attributes}
      aria-label={label}
      value={draft ?? value}
      onFocus={() => setDraft(value)}
      onInput={(event) => setDraft(event.currentTarget.value)}
      onChange={(event) => commitValue(event.currentTarget)}
      onBlur={() => setDraft(null)}
    />
  );
}
