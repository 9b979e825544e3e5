// Given a weight, Android looks for a "_bold" file of the family and falls back to the system font.
export const font = fontFamily => ({fontFamily});
