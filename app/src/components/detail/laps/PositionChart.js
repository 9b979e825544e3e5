import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {roundTicks} from '../../../utils/chartScale';
import {positionLines, styledLines} from '../../../utils/lapCharts';
import {Dots} from '../../charts/Dots';
import {Layer} from '../../charts/Grid';
import {Label} from '../../charts/Label';
import {LinePicker, targetsOf} from '../../charts/LinePicker';
import {Lines} from '../../charts/Lines';
import {Footnote} from '../Footnote';
import {useSessionScope} from '../SessionScope';
import {RaceChart} from './RaceChart';

const ROW_HEIGHT = 16;
const AXIS_ROOM = 48;

/** Every car's position lap by lap, P1 on top, with the order at the end down the right. */
export const PositionChart = ({laps, drivers, onPick}) => {
  const {t} = useTranslation();
  const {session, results} = useSessionScope();
  const {roster} = useSessionHeader(session);
  const series = useMemo(
    () => positionLines(laps, [...results, ...roster]),
    [laps, results, roster],
  );
  const lines = useMemo(() => styledLines(series, drivers), [series, drivers]);
  if (lines.length === 0) return <Footnote text={t('pace.tooFew')} />;

  const lastLap = lines[0].points.at(-1).x;
  const places = Math.max(lines.length, ...lines.flatMap(({points}) => points.map(({y}) => y)));
  const positionText = position => t('home.position', {position});

  const draw = plot => {
    const names = lines.map((line, index) => ({
      ...line,
      x: plot.right + 6,
      y: plot.yOf(index + 1),
    }));
    return (
      <>
        <Lines plot={plot} lines={lines} />
        <Layer plot={plot}>
          {lines
            .filter(({points}) => points.at(-1).x < lastLap)
            .map(({id, points, colour}) => (
              <Dots key={id} plot={plot} points={points.slice(-1)} colour={colour} size={5} />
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
    <RaceChart
      lines={lines}
      textOf={({y}) => positionText(y)}
      left={40}
      title={t('laps.positions')}
      note={t('laps.pickHint')}
      label={t('laps.positionsChart')}
      height={places * ROW_HEIGHT + AXIS_ROOM}
      y={{from: places, to: 1, ticks: [1, ...roundTicks(2, places, 5)], format: positionText}}
    >
      {draw}
    </RaceChart>
  );
};
