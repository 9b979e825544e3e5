export const font = (fontFamily, fontWeight) => ({fontFamily, fontWeight});
