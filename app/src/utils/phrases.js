/** Whole phrases in a row, leaving out the empty ones: for the eye, and for a screen reader. */
export const dotted = (...phrases) => phrases.filter(Boolean).join(' · ');
export const spoken = (...phrases) => phrases.filter(Boolean).join(', ');
