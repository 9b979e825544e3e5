import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fitToBox, svgPathOf} from '../../../core/track';
import {useSize} from '../hooks/useSize';
import {usePalette} from '../theme';

/** A circuit's outline, filling the box that `style` gives it. `children(fit)` draws SVG over it. */
export const TrackOutline = ({outline, colour = 'text', strokeWidth = 3, style, children}) => {
  const stroke = usePalette()[colour] ?? colour;
  const [size, onLayout] = useSize();
  const drawing = useMemo(() => {
    if (!size || !outline?.length) return null;
    const fit = fitToBox(outline, {...size, padding: 2 * strokeWidth});
    return {fit, path: svgPathOf(outline, fit, {closed: true})};
  }, [outline, size, strokeWidth]);

  return (
    <View aria-hidden onLayout={onLayout} style={style}>
      {drawing && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path
            d={drawing.path}
            fill="none"
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
          {children?.(drawing.fit)}
        </Svg>
      )}
    </View>
  );
};
