// Both are without the safe area.
export const TOP_BAR_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;
