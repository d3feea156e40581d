import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from "react-native-paper";

export interface AppTheme extends MD3Theme {
  colors: MD3Theme["colors"] & {
    card: string;
    raised: string;
    divider: string;
    selection: string;
    inactiveText: string;
    success: string;
  };
}

function createElevationColors(card: string, raised: string): MD3Theme["colors"]["elevation"] {
  return {
    level0: "transparent",
    level1: card,
    level2: card,
    level3: raised,
    level4: raised,
    level5: raised,
  };
}

export const DARK_THEME: AppTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: "#C0C1FF",
    onPrimary: "#22237C",
    primaryContainer: "#3A3C93",
    onPrimaryContainer: "#E1E0FF",
    secondaryContainer: "#454559",
    onSecondaryContainer: "#E2E0F9",
    tertiary: "#E9B9D3",
    background: "#0D0E15",
    onBackground: "#E5E1E6",
    surface: "#0D0E15",
    onSurface: "#E5E1E6",
    surfaceVariant: "#34343C",
    onSurfaceVariant: "#B4B1BD",
    outline: "#918F9A",
    outlineVariant: "#46464F",
    error: "#FFB4AB",
    errorContainer: "#3D0E0C",
    onErrorContainer: "#FFDAD6",
    // Material inverts a snackbar to white, which would flash in a dark room.
    inverseSurface: "#34343C",
    inverseOnSurface: "#E5E1E6",
    inversePrimary: "#C0C1FF",
    backdrop: "rgba(0, 0, 0, 0.6)",
    elevation: createElevationColors("#1B1B23", "#292931"),
    card: "#1B1B23",
    raised: "#292931",
    divider: "#292931",
    selection: "#454559",
    inactiveText: "#918F9A",
    success: "#9FD8AF",
  },
};

export const LIGHT_THEME: AppTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: "#5255AD",
    onPrimary: "#FFFFFF",
    primaryContainer: "#E1E0FF",
    onPrimaryContainer: "#070369",
    secondaryContainer: "#E2E0F9",
    onSecondaryContainer: "#191A2C",
    tertiary: "#79536A",
    background: "#FCF8FF",
    onBackground: "#1C1B1F",
    surface: "#FCF8FF",
    onSurface: "#1C1B1F",
    surfaceVariant: "#E4E1EC",
    onSurfaceVariant: "#46464F",
    outline: "#777680",
    outlineVariant: "#C8C5D0",
    error: "#BA1A1A",
    errorContainer: "#FFDAD6",
    onErrorContainer: "#410002",
    inverseSurface: "#313036",
    inverseOnSurface: "#F3EFF7",
    inversePrimary: "#C0C1FF",
    elevation: createElevationColors("#EFECF7", "#EAE7F2"),
    card: "#EFECF7",
    raised: "#EAE7F2",
    divider: "#DFDCE8",
    selection: "#CDCCFA",
    inactiveText: "#68676F",
    success: "#1E6B3A",
  },
};

export const CLOCK_COLORS = { background: "#000000", chip: "#15151B" } as const;

/** Appended to a #RRGGBB color for Material's 12% pressed state layer. */
export const PRESSED_ALPHA = "1F";

export const DISABLED_OPACITY = 0.38;

export function useColors(): AppTheme["colors"] {
  return useTheme<AppTheme>().colors;
}
