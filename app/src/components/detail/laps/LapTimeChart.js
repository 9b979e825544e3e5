import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../../../core/times';
import {SECOND_MS} from '../../../constants/time';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {roundTicks} from '../../../utils/chartScale';
import {bandsByMinute, lapsAtPace, lapTimeLines, styledLines} from '../../../utils/lapCharts';
import {timeText} from '../../../utils/timeText';
import {Chart} from '../../charts/Chart';
import {ChartArea} from '../../charts/ChartArea';
import {Dots} from '../../charts/Dots';
import {Layer} from '../../charts/Grid';
import {LinePicker, targetsOf} from '../../charts/LinePicker';
import {Lines} from '../../charts/Lines';
import {useSessionScope} from '../SessionScope';

const HEIGHT = 280;

/** A dot for each quick lap, when it was set and the fastest on top. Picked drivers' are joined. */
export const LapTimeChart = ({laps, drivers, onPick}) => {
  const {t} = useTranslation();
  const header = useSessionHeader(useSessionScope().session);
  const quick = useMemo(() => lapsAtPace(laps), [laps]);
  const startT = Math.min(header.startT ?? Infinity, ...quick.map(lap => lap.endedAt - lap.timeMs));
  const lines = useMemo(
    () => styledLines(lapTimeLines(quick, startT), drivers),
    [quick, startT, drivers],
  );
  if (lines.length === 0) return null;

  const picked = lines.filter(line => line.picked);
  const lastMinute = Math.ceil(Math.max(...lines.map(({points}) => points.at(-1).x)));
  const seconds = quick.map(lap => lap.timeMs / SECOND_MS);
  const [fastest, slowest] = [Math.floor(Math.min(...seconds)), Math.ceil(Math.max(...seconds))];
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
      <LinePicker targets={() => targetsOf(lines, plot)} onPick={onPick} />
    </>
  );

  return (
    <ChartArea to={lastMinute} right={24}>
      <Chart
        title={t('laps.times')}
        note={t('laps.pickHint')}
        label={t('laps.timesChart')}
        height={HEIGHT}
        x={{ticks: roundTicks(0, lastMinute, 5), format: minuteText}}
        y={{
          from: slowest * SECOND_MS,
          to: fastest * SECOND_MS,
          ticks: roundTicks(fastest, slowest, 6).map(second => second * SECOND_MS),
          format: ms => formatDuration(ms, 0),
        }}
        bands={bandsByMinute(header.flags, startT)}
        readout={readout}
      >
        {draw}
      </Chart>
    </ChartArea>
  );
};
