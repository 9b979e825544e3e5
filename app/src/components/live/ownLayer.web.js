// Without this, a browser sorts the whole page into layers again whenever the view moves.
export const OWN_LAYER = {willChange: 'transform'};
