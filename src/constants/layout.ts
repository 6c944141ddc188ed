export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { input: 8, button: 12, card: 16, banner: 20, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const RAISED_SHADOW = "0 8px 24px rgba(15, 23, 42, 0.12)";
