export const TAB_BAR_HEIGHT = 62;

/** The vertical space that the floating pill and its margins take above the tab bar. */
export const FLOATING_PILL_CLEARANCE = 84;

/** Caps text scaling where the height is fixed or several values share a line. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
