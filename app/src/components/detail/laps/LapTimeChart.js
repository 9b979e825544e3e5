import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isQualifying} from '../../../../../core/sessions';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {palettes} from '../../../theme';
import {roundTicks} from '../../../utils/chartScale';
import {
  bandsByMinute,
  lapTimeAxis,
  lapTimeLines,
  practicePace,
  qualifyingPace,
  styledLines,
} from '../../../utils/lapCharts';
import {timeText} from '../../../utils/timeText';
import {Chart} from '../../charts/Chart';
import {ChartArea} from '../../charts/ChartArea';
import {Dots} from '../../charts/Dots';
import {Layer} from '../../charts/Grid';
import {LinePicker, targetsOf} from '../../charts/LinePicker';
import {Lines} from '../../charts/Lines';
import {Footnote} from '../Footnote';
import {useSessionScope} from '../SessionScope';

const HEIGHT = 280;

/**
 * A dot for each quick lap, when it was set and the fastest on top. Picked drivers' are joined: all
 * in qualifying, and in practice those of a long run.
 */
export const LapTimeChart = ({laps, drivers, onPick}) => {
  const {t} = useTranslation();
  const {session} = useSessionScope();
  const header = useSessionHeader(session);
  const paceOf = isQualifying(session.type) ? qualifyingPace : practicePace;
  const quick = useMemo(
    () => paceOf(laps, header.flags).filter(lap => lap.endedAt !== null),
    [paceOf, laps, header.flags],
  );
  const startT = Math.min(header.startT ?? Infinity, ...quick.map(lap => lap.endedAt - lap.timeMs));
  const lines = useMemo(
    () => styledLines(lapTimeLines(quick, startT), drivers),
    [quick, startT, drivers],
  );
  if (lines.length === 0) return <Footnote text={t('pace.tooFew')} />;

  const picked = lines.filter(line => line.picked);
  // Team-mates share a colour, so the second's dots are hollow.
  const secondCars = picked.filter(line => line.dashed).flatMap(line => line.points);
  const lastMinute = Math.ceil(Math.max(...lines.map(({points}) => points.at(-1).x)));
  const firstMinute = Math.floor(Math.min(...lines.map(({points}) => points[0].x)));
  // A recording that begins late would leave most of the chart empty.
  const from = firstMinute > lastMinute / 2 ? firstMinute - 1 : 0;
  const times = quick.map(lap => lap.timeMs);
  const minuteText = minute => t('laps.minute', {minute});

  const readout = minute => ({
    label: minuteText(minute),
    values: picked.map(({id, code, colour, points}) => ({
      id,
      name: code,
      colour,
      text: timeText(points.findLast(({x}) => Math.round(x) <= minute)?.y),
    })),
  });

  const draw = plot => (
    <>
      <Layer plot={plot}>
        {lines.map(line => (
          <Dots
            key={line.id}
            plot={plot}
            points={line.points}
            colour={line.colour}
            size={line.picked ? 8 : 5}
            opacity={line.faint ? 0.45 : 1}
          />
        ))}
      </Layer>
      <Lines plot={plot} lines={picked} />
      <Layer plot={plot}>
        <Dots plot={plot} points={secondCars} colour={palettes.dark.page} size={4} />
      </Layer>
      <LinePicker targets={() => targetsOf(lines, plot)} onPick={onPick} />
    </>
  );

  return (
    <ChartArea from={from} to={lastMinute} right={24}>
      <Chart
        title={t('laps.times')}
        note={t('laps.pickHint')}
        label={t('laps.timesChart')}
        height={HEIGHT}
        x={{ticks: roundTicks(from, lastMinute, 5), format: minuteText}}
        y={lapTimeAxis(Math.min(...times), Math.max(...times))}
        bands={bandsByMinute(header.flags, startT)}
        readout={readout}
      >
        {draw}
      </Chart>
    </ChartArea>
  );
};
