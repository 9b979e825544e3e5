// Inter has no Chinese or Japanese, and a browser's own fallback is a serif.
export const font = (name, fontWeight) => ({fontFamily: `${name}, sans-serif`, fontWeight});
