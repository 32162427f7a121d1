export const TAB_BAR_HEIGHT = 72;
export const TAB_BAR_BOTTOM_MARGIN = 10;
export const GUTTER = 18;
export const MAX_FONT_SCALE = 2;
