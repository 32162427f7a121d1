export const TAB_BAR_HEIGHT = 72;
export const TAB_BAR_BOTTOM_MARGIN = 10;
/** From the bottom safe area to an element that floats above the tab bar. */
export const ABOVE_TAB_BAR_OFFSET = TAB_BAR_HEIGHT + 2 * TAB_BAR_BOTTOM_MARGIN;
export const GUTTER = 18;
export const MAX_FONT_SCALE = 2;
