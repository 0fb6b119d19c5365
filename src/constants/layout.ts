export const TAB_BAR_HEIGHT = 62;

/** The vertical space that the floating pill and its margins take above the tab bar. */
export const FLOATING_PILL_CLEARANCE = 84;

/** The largest text size that the layouts hold. It is Android's maximum; iOS goes up to 3.57. */
export const MAX_FONT_SCALE = 2;

/** Caps text scaling where the height is fixed or several values share a line. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
