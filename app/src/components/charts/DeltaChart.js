import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {interpolate} from '../../../../core/telemetry';
import {formatDelta} from '../../../../core/times';
import {usePalette} from '../../theme';
import {lonePoints, pathThrough, piecesOf} from '../../utils/chartScale';
import {deltaText} from '../../utils/timeText';
import {Chart} from './Chart';
import {Dots} from './Dots';
import {Layer} from './Grid';
import {Label} from './Label';

const TENTH_MS = 100;

/**
 * A's time minus B's along a lap, as `points` of `{x, y: ms, afterGap?}`. Below the middle, A is ahead.
 * `names` are theirs, and `placeOf(x)` says where on the lap the finger is.
 */
export const DeltaChart = ({points, names: [a, b], placeOf, ...chart}) => {
  const {t} = useTranslation();
  const {link} = usePalette();
  const widest = Math.max(TENTH_MS, ...points.map(({y}) => Math.abs(y)));
  const reach = Math.ceil(widest / TENTH_MS) * TENTH_MS;
  const title = t('duel.delta');

  const pieces = piecesOf(points);
  const lone = lonePoints(points);

  const readout = x => {
    const piece = pieces.find(each => each[0].x <= x && x <= each.at(-1).x);
    const y = piece && interpolate(piece, 'x', x, 'y');
    return {
      label: placeOf?.(x) ?? title,
      values: [{id: a, name: a, colour: link, y, text: deltaText(y)}],
    };
  };

  const draw = plot => {
    const {xOf, yOf, left, top, bottom} = plot;
    const area = pieces.map(piece => `${pathThrough(piece, plot)}V${yOf(0)}H${xOf(piece[0].x)}Z`);
    return (
      <>
        <Layer plot={plot}>
          <Path d={area.join('')} fill={link} opacity={0.2} />
          <Path
            d={pathThrough(points, plot)}
            fill="none"
            stroke={link}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Dots plot={plot} points={lone} colour={link} size={7} />
        </Layer>
        {lone
          .filter(({x}) => x > 0)
          .map(({x, y}) => (
            <Label
              key={x}
              x={xOf(x) - 7}
              y={yOf(y)}
              anchor="end"
              colour="link"
              text={formatDelta(y)}
            />
          ))}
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
