export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** On a tablet, content is a centred column of this width. */
export const MAX_CONTENT_WIDTH = 560;

export const ANIMATION_DURATION_MS = 240;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
