import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle} from 'react-native-svg';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {roundTicks} from '../../../utils/chartScale';
import {bandsByLap, positionLines, styledLines} from '../../../utils/lapCharts';
import {NO_VALUE} from '../../../utils/timeText';
import {Chart} from '../../charts/Chart';
import {ChartArea} from '../../charts/ChartArea';
import {Layer} from '../../charts/Grid';
import {Label} from '../../charts/Label';
import {LinePicker, targetsOf} from '../../charts/LinePicker';
import {Lines} from '../../charts/Lines';
import {useSessionScope} from '../SessionScope';

const ROW_HEIGHT = 16;
const AXIS_ROOM = 48;

/** Every car's position lap by lap, P1 on top, with the order at the end down the right. */
export const PositionChart = ({laps, drivers, onPick}) => {
  const {t} = useTranslation();
  const {session, results} = useSessionScope();
  const {roster, flags} = useSessionHeader(session);
  const series = useMemo(
    () => positionLines(laps, [...results, ...roster]),
    [laps, results, roster],
  );
  const lines = useMemo(() => styledLines(series, drivers), [series, drivers]);
  if (lines.length === 0) return null;

  const lastLap = lines[0].points.at(-1).x;
  const places = Math.max(lines.length, ...lines.flatMap(({points}) => points.map(({y}) => y)));
  const positionText = position => (position ? t('home.position', {position}) : NO_VALUE);

  const readout = lap => ({
    label: lap === 0 ? t('laps.grid') : t('laps.numbered', {lap}),
    values: lines
      .filter(({picked}) => picked)
      .map(({id, code, colour, points}) => {
        const y = points.find(({x}) => x === lap)?.y;
        return {id, name: code, colour, y, text: positionText(y)};
      }),
  });

  const draw = plot => {
    const names = lines.map((line, index) => ({
      ...line,
      x: plot.right + 6,
      y: plot.yOf(index + 1),
    }));
    const endsEarly = lines
      .map(line => ({...line, ...line.points.at(-1)}))
      .filter(({x}) => x < lastLap);
    return (
      <>
        <Lines plot={plot} lines={lines} />
        <Layer plot={plot}>
          {endsEarly.map(({id, x, y, colour}) => (
            <Circle key={id} cx={plot.xOf(x)} cy={plot.yOf(y)} r={2.5} fill={colour} />
          ))}
        </Layer>
        {names.map(({id, x, y, code, picked}) => (
          <Label
            key={id}
            x={x}
            y={y}
            anchor="start"
            text={code}
            {...(picked && {colour: 'text', font: 'heavy'})}
          />
        ))}
        <LinePicker targets={() => [...names, ...targetsOf(lines, plot)]} onPick={onPick} />
      </>
    );
  };

  return (
    <ChartArea to={lastLap} left={40} right={46}>
      <Chart
        title={t('laps.positions')}
        note={t('laps.pickHint')}
        label={t('laps.positionsChart')}
        height={places * ROW_HEIGHT + AXIS_ROOM}
        x={{ticks: roundTicks(0, lastLap, 6)}}
        y={{from: places, to: 1, ticks: [1, ...roundTicks(2, places, 5)], format: positionText}}
        bands={bandsByLap(flags)}
        readout={readout}
      >
        {draw}
      </Chart>
    </ChartArea>
  );
};
