/** Limits the text above the first Call button, which must fit a 320 × 568 screen at 200%. */
export const MAX_LEADING_FONT_SCALE = 1.5;
