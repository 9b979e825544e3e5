import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {formatDelta} from '../../../../../core/times';
import {SECOND_MS} from '../../../constants/time';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {roundTicks} from '../../../utils/chartScale';
import {gapLines, styledLines} from '../../../utils/lapCharts';
import {LinePicker, targetsOf} from '../../charts/LinePicker';
import {Lines} from '../../charts/Lines';
import {Footnote} from '../Footnote';
import {useSessionScope} from '../SessionScope';
import {EndNames} from './EndNames';
import {RaceChart} from './RaceChart';

const HEIGHT = 340;
// The page's header and tabs and the chart's title, which a phone on its side must also hold.
const ROOM_ABOVE = 150;
const LEAST_REACH_S = 5;
const HEADROOM = 1.1;

/** Each car's gap to the leader lap by lap, scaled to hold the drivers who are picked out. */
export const GapChart = ({laps, drivers, onPick}) => {
  const {t} = useTranslation();
  const screen = useWindowDimensions();
  const {flags} = useSessionHeader(useSessionScope().session);
  const series = useMemo(() => gapLines(laps, flags), [laps, flags]);
  const lines = useMemo(() => styledLines(series, drivers), [series, drivers]);
  if (lines.length === 0) return <Footnote text={t('pace.tooFew')} />;

  const held = lines.filter(line => !line.faint).flatMap(({points}) => points.map(({y}) => y));
  const reachS = Math.ceil(Math.max(LEAST_REACH_S, (HEADROOM * Math.max(...held)) / SECOND_MS));
  const names = lines.filter(line => line.picked).map(line => ({...line, ...line.points.at(-1)}));

  return (
    <RaceChart
      lines={lines}
      textOf={({y}) => formatDelta(y, 1)}
      title={t('pace.gapTitle')}
      label={t('pace.gapChart')}
      height={Math.min(HEIGHT, screen.height - ROOM_ABOVE)}
      y={{
        from: reachS * SECOND_MS,
        to: 0,
        ticks: roundTicks(0, reachS, 7).map(second => second * SECOND_MS),
        format: ms => t('pace.seconds', {seconds: ms / SECOND_MS}),
      }}
    >
      {plot => (
        <>
          <Lines plot={plot} lines={lines} />
          <EndNames plot={plot} names={names} />
          <LinePicker targets={() => targetsOf(lines, plot)} onPick={onPick} />
        </>
      )}
    </RaceChart>
  );
};
