export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER_RADIUS = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

export const TWO_PANE_MIN_WIDTH = 600;

export const MOTION_DURATION_MS = 200;
