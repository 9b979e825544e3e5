import {Path} from 'react-native-svg';
import {dotsAt} from '../../utils/chartScale';

/** A dot at each `{x, y}` of a plot, all in one path. It belongs in a Layer. */
export const Dots = ({plot, points, colour, size, opacity}) =>
  points.length > 0 && (
    <Path
      testID="dots"
      d={dotsAt(points, plot)}
      stroke={colour}
      strokeWidth={size}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
