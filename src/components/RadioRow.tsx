import type { ReactNode } from "react";

import { useColors } from "../app/theme";
import { Icon } from "./Icon";
import { Row, type RowLabelProps } from "./Row";

interface RadioRowProps extends Omit<RowLabelProps, "icon"> {
  isChecked: boolean;
  onPress(): void;
}

export function RadioRow({ isChecked, ...rowProps }: RadioRowProps): ReactNode {
  const colors = useColors();
  const radio = isChecked ? (
    <Icon name="radiobox-marked" color={colors.primary} />
  ) : (
    <Icon name="radiobox-blank" color={colors.onSurfaceVariant} />
  );
  return <Row {...rowProps} role="radio" aria-checked={isChecked} isSingleLine leading={radio} />;
}
