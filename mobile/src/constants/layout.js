export const SPACING = { side: 16, gap: 12 };
export const RADII = { thumbnail: 10, control: 12, card: 16, sheet: 20 };
export const TOUCH_TARGET = 44;
export const PRESSED_STYLE = { opacity: 0.6 };
/** The ring outlines a floating surface where a shadow does not show, as on the dark map. */
export const FLOATING_SHADOW =
  "0 0 0 1px rgba(135, 146, 154, 0.25), 0 2px 10px rgba(0, 0, 0, 0.18)";
