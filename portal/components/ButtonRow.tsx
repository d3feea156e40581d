import { mdiChevronRight } from "@mdi/js";
import type { VNode } from "preact";

import { Icon } from "./Icon";
import { RowLabel, type RowLabelProps } from "./Row";

interface ButtonRowProps extends RowLabelProps {
  name: string;
  onClick(): void;
}

/** A row that opens the dialog of the field `name`. */
export function ButtonRow({ name, onClick, ...label }: ButtonRowProps): VNode {
  return (
    <button
      type="button"
      class="row pressable"
      name={name}
      aria-haspopup="dialog"
      onClick={onClick}
    >
      <RowLabel {...label} />
      <Icon path={mdiChevronRight} />
    </button>
  );
}
