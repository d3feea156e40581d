import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactNode } from "react";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}

export function renderPaperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactNode {
  return <Icon name={name as IconName} color={color} size={size} />;
}
