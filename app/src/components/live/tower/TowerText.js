import {AppText} from '../../AppText';
import {useTextScale} from '../../ScaledText';

// The tower shares the screen's width with the map, so it grows only so far with the text size.
export const MOST_GROWTH = 1.2;

export const useTowerScale = () => Math.max(1, Math.min(useTextScale(), MOST_GROWTH));

/** Figures in a cell of fixed size. */
export const TowerText = ({variant = 'meta', ...rest}) => (
  <AppText variant={variant} tabular maxFontSizeMultiplier={MOST_GROWTH} {...rest} />
);
