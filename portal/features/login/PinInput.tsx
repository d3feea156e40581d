import type { VNode } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

import { PIN_LENGTH } from "../../../src/models/Settings";

interface PinInputProps {
  id: string;
  pin: string;
  disabled: boolean;
  hasError: boolean;
  onChange(pin: string): void;
}

/** One transparent input over a box per digit, so that the system keypad and pasting work. */
export function PinInput({ id, pin, disabled, hasError, onChange }: PinInputProps): VNode {
  const inputRef = useRef<HTMLInputElement>(null);

  useLayoutEffect(() => {
    if (!disabled) {
      inputRef.current?.focus();
    }
  }, [disabled]);

  function handleInput(input: HTMLInputElement): void {
    // A complete PIN is being checked. Making the input read-only would close the keypad.
    const isComplete = pin.length === PIN_LENGTH;
    input.value = isComplete ? pin : input.value.replace(/\D/g, "").slice(0, PIN_LENGTH);
    if (input.value !== pin) {
      onChange(input.value);
    }
  }

  return (
    <div class="pin-input">
      <input
        ref={inputRef}
        id={id}
        class="overlay-input"
        inputMode="numeric"
        autocomplete="off"
        aria-invalid={hasError}
        value={pin}
        disabled={disabled}
        onInput={(event) => handleInput(event.currentTarget)}
      />
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <span
          key={index}
          class="pin-box"
          data-filled={index < pin.length}
          data-active={index === pin.length}
        />
      ))}
    </div>
  );
}
