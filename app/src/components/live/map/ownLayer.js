/** The style of a view that changes in every animation frame. A phone's views need none. */
export const OWN_LAYER = {};
