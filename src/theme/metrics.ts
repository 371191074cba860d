export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 14, card: 20, featuredCard: 24, sheet: 28, full: 999 } as const;

/** Android's minimum, which also satisfies the 44 points of iOS. */
export const MIN_TOUCH_SIZE = 48;

export const TAB_BAR_HEIGHT = 60;

export const MOTION_DURATION_MS = 220;
