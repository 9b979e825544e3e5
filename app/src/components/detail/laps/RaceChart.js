import {useTranslation} from 'react-i18next';
import {useSessionHeader} from '../../../hooks/useSessionHeader';
import {roundTicks} from '../../../utils/chartScale';
import {bandsByLap} from '../../../utils/lapCharts';
import {NO_VALUE} from '../../../utils/timeText';
import {Chart} from '../../charts/Chart';
import {ChartArea} from '../../charts/ChartArea';
import {useSessionScope} from '../SessionScope';

/**
 * A Chart of drivers' `lines` over a race's laps, with its flag bands. Under the finger it reads
 * out each picked driver's point on that lap, as `textOf(point)`.
 */
export const RaceChart = ({lines, textOf, left, right = 46, ...chart}) => {
  const {t} = useTranslation();
  const {flags} = useSessionHeader(useSessionScope().session);
  const lastLap = Math.max(...lines.map(({points}) => points.at(-1).x));

  const readout = lap => ({
    label: lap === 0 ? t('laps.grid') : t('laps.numbered', {lap}),
    values: lines
      .filter(({picked}) => picked)
      .map(({id, code, colour, points}) => {
        const point = points.find(({x}) => x === lap);
        return {id, name: code, colour, y: point?.y, text: point ? textOf(point) : NO_VALUE};
      }),
  });

  return (
    <ChartArea to={lastLap} left={left} right={right}>
      <Chart
        x={{ticks: roundTicks(0, lastLap, 6)}}
        bands={bandsByLap(flags)}
        readout={readout}
        {...chart}
      />
    </ChartArea>
  );
};
