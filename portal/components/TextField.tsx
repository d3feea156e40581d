import type { VNode } from "preact";
import { useId } from "preact/hooks";

interface TextFieldProps {
  label: string;
  value: string;
  /** Shown at the end of the field, such as a character count. */
  suffix?: string;
  error: string | null;
  inputMode?: "numeric";
  onChange(value: string): void;
}

export function TextField({
  label,
  value,
  suffix,
  error,
  inputMode,
  onChange,
}: TextFieldProps): VNode {
  const inputId = useId();
  const errorId = useId();
  return (
    <div class="text-field">
      <div class="text-field-box">
        <label for={inputId}>{label}</label>
        <input
          id={inputId}
          value={value}
          inputMode={inputMode}
          autocomplete="off"
          aria-invalid={error !== null}
          aria-describedby={errorId}
          onInput={(event) => onChange(event.currentTarget.value)}
        />
        {suffix && <span class="caption">{suffix}</span>}
      </div>
      <p id={errorId} class="field-error" aria-live="polite">
        {error}
      </p>
    </div>
  );
}
