// Without this, a browser paints the view again whenever it moves.
export const OWN_LAYER = {willChange: 'transform'};
