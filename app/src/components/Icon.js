import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../theme';

const RING = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

const DRAWINGS = {
  home: 'M4 10.5 12 4l8 6.5V20h-5.5v-6h-5v6H4z',
  live: 'M12 10.5a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3zM8 8a5.7 5.7 0 0 0 0 8m8-8a5.7 5.7 0 0 1 0 8M5 5a10 10 0 0 0 0 14M19 5a10 10 0 0 1 0 14',
  calendar: 'M4 6h16v14H4zm0 4.5h16M8 3.5V7m8-3.5V7',
  quiz: `${RING}M9.5 9.5a2.5 2.5 0 1 1 3.7 2.2c-.8.4-1.2 1-1.2 1.8m0 3v.1`,
  more: 'M4 7h16M4 12h16M4 17h16',
  back: 'm15 5-7 7 7 7',
  forward: 'm9 5 7 7-7 7',
  up: 'm5 15 7-7 7 7',
  down: 'm5 9 7 7 7-7',
  close: 'm6 6 12 12M18 6 6 18',
  check: 'm5 12.5 4.5 4.5L19 7.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  play: 'M8 5v14l11-7z',
  pause: 'M8.5 5v14m7-14v14',
  rewind: 'M4 4v5h5M4.5 9A8 8 0 1 1 4 13',
  follow: 'M12 6a6 6 0 1 0 0 12 6 6 0 0 0 0-12zm0-3.5V8m0 8v5.5M2.5 12H8m8 0h5.5',
  expand: 'M4 9V4h5m6 0h5v5m0 6v5h-5m-6 0H4v-5',
  tv: 'M3 5h18v12H3zm5 15.5h8',
  message: 'M4 5h16v11H9l-5 4zm4 4h8m-8 3.5h5',
  flag: 'M6 21V4h13l-3 4.5 3 4.5H6',
  bolt: 'M13 3 5 13.5h6L10.5 21 19 10h-6z',
  swap: 'M4 8h15l-3.5-3.5M20 16H5l3.5 3.5',
  circuit:
    'M6.5 19h11a3 3 0 0 0 1-5.8c-1.6-.6-1.5-1.9-.5-3.2a3 3 0 0 0-4.3-4.1c-1.7 1.4-1.4 5.6-4.2 5.6-1.5 0-2-1.5-3.5-1.5-3.5 0-4 9 .5 9z',
  helmet: 'M21 15v3.5H5.5A9 9 0 1 1 20.5 10H12a2 2 0 0 0-.4 4z',
  trophy: 'M7 4h10v5a5 5 0 0 1-10 0zm0 2H4c0 3 1 4.5 3.4 5M17 6h3c0 3-1 4.5-3.4 5M12 14v6m-4 0h8',
  star: 'm12 3.5 2.6 5.5 5.9.8-4.3 4.2 1.1 6-5.3-2.9L6.7 20l1.1-6-4.3-4.2L9.4 9z',
  bell: 'M4.5 17h15L18 14.5V10a6 6 0 0 0-12 0v4.5zm5.5 3.5h4',
  stopwatch: 'M12 6a7.5 7.5 0 1 0 0 15 7.5 7.5 0 0 0 0-15zm0 4v3.5l2.5 1.5M9.5 3h5',
  settings:
    'M4 7h9m4 0h3M4 17h3m4 0h9M15 5a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM9 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
  info: `${RING}M12 11v5.5m0-9v.1`,
  table: 'M4 6h3m3 0h10M4 12h3m3 0h10M4 18h3m3 0h10',
  chart: 'M4 4v16h16M8 14l4-5 3 3 5-6',
  tyre: `${RING}M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8z`,
  rain: 'M12 3.5c3.5 4.2 6 7.5 6 11a6 6 0 0 1-12 0c0-3.5 2.5-6.8 6-11z',
  hidden:
    'M3 12s3.5-6 9-6 9 6 9 6-3.5 6-9 6-9-6-9-6zm9-2.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM4 4l16 16',
  skip: 'M20 4v5h-5M19.5 9A8 8 0 1 0 20 13',
  grid: 'M5 5h5v5H5zm9 0h5v5h-5zM5 14h5v5H5zm9 0h5v5h-5z',
  offline: 'M3 9.5a14 14 0 0 1 18 0M6.5 13a9 9 0 0 1 11 0M12 18v.1M4 4l16 16',
};

/** A line drawing. It is decoration: the control or text beside it carries the meaning. */
export const Icon = ({name, size = 24, colour = 'text', filled = false}) => {
  const stroke = usePalette()[colour] ?? colour;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={DRAWINGS[name]}
        fill={filled ? stroke : 'none'}
        stroke={stroke}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
