import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../theme';
import {DASHES} from './Lines';

/** A short piece of a chart's line, as its key. */
export const LineSwatch = ({colour, dashed}) => {
  const {muted} = usePalette();
  return (
    <Svg width={13} height={4} aria-hidden>
      <Path
        d="M0 2H13"
        stroke={colour ?? muted}
        strokeWidth={4}
        strokeDasharray={dashed ? DASHES : undefined}
      />
    </Svg>
  );
};
