import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {interpolate} from '../../../../core/telemetry';
import {formatDelta} from '../../../../core/times';
import {usePalette} from '../../theme';
import {pathThrough} from '../../utils/chartScale';
import {Chart} from './Chart';
import {Layer} from './Grid';
import {Label} from './Label';

const TENTH_MS = 100;

/**
 * A's time minus B's along a lap, as `points` of `{x, y: ms}`. Below the middle, A is ahead.
 * `names` are theirs, and `placeOf(x)` says where on the lap the finger is.
 */
export const DeltaChart = ({points, names: [a, b], placeOf, ...chart}) => {
  const {t} = useTranslation();
  const {link} = usePalette();
  const widest = Math.max(TENTH_MS, ...points.map(({y}) => Math.abs(y)));
  const reach = Math.ceil(widest / TENTH_MS) * TENTH_MS;
  const title = t('duel.delta');

  const readout = x => {
    const y = interpolate(points, 'x', x, 'y');
    return {
      label: placeOf?.(x) ?? title,
      values: [{id: a, name: a, colour: link, y, text: formatDelta(y)}],
    };
  };

  const draw = plot => {
    const {yOf, left, top, bottom} = plot;
    const line = pathThrough(points, plot);
    return (
      <>
        <Layer plot={plot}>
          <Path d={`${line}V${yOf(0)}Z`} fill={link} opacity={0.2} />
          <Path d={line} fill="none" stroke={link} strokeWidth={2} strokeLinejoin="round" />
        </Layer>
        <Label x={left + 2} y={top + 9} anchor="start" text={t('duel.ahead', {name: b})} />
        <Label x={left + 2} y={bottom - 9} anchor="start" text={t('duel.ahead', {name: a})} />
      </>
    );
  };

  return (
    <Chart
      title={title}
      note={`${a} − ${b}`}
      label={t('duel.deltaChart', {a, b, gap: formatDelta(points.at(-1).y)})}
      y={{from: -reach, to: reach, ticks: [-reach, 0, reach], format: ms => formatDelta(ms, 1)}}
      readout={readout}
      {...chart}
    >
      {draw}
    </Chart>
  );
};
