import type { ComponentChildren, VNode } from "preact";

import { Icon } from "./Icon";

export interface RowLabelProps {
  title: string;
  description?: string | null;
  icon?: string;
}

/** Connects a control to one field. `name` is the field's name in the API. */
export interface FieldBinding<Value> {
  name: string;
  value: Value;
  onChange(value: Value): void;
}

export type FieldRowProps<Value> = RowLabelProps & FieldBinding<Value>;

export function RowLabel({ title, description, icon }: RowLabelProps): VNode {
  return (
    <>
      {icon && <Icon path={icon} />}
      <span class="row-text">
        <span class="row-title">{title}</span>
        {description && <span class="row-description">{description}</span>}
      </span>
    </>
  );
}

interface RowProps extends RowLabelProps {
  error?: string | null;
  children: ComponentChildren;
}

/** A label and a control. The control moves below the label if both do not fit on one line. */
export function Row({ error, children, ...label }: RowProps): VNode {
  return (
    <div class="row wrapping">
      <RowLabel {...label} />
      {children}
      {error && (
        <p class="field-error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
