import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {sampleAt, sectorLines} from '../../../../../core/telemetry';
import {roundTicks} from '../../../utils/chartScale';
import {NO_VALUE} from '../../../utils/timeText';
import {traceLine, tracePieces} from '../../../utils/traces';
import {Chart} from '../../charts/Chart';
import {ChartArea} from '../../charts/ChartArea';
import {DeltaChart} from '../../charts/DeltaChart';
import {Lines} from '../../charts/Lines';
import {Footnote} from '../Footnote';

const SCRUB_STEP_M = 5;
const TOP_GEAR = 8;

/**
 * Car data against distance for one or two `runs`, each `{lap, samples, name, colour, dashed}`,
 * and the delta `curve` between two.
 */
export const Traces = memo(({runs, curve}) => {
  const {t} = useTranslation();
  const pieces = useMemo(() => runs.flatMap(tracePieces), [runs]);
  const [a, b] = runs;
  const delta = curve.map(({distanceM, deltaMs, afterGap}) => ({
    x: distanceM,
    y: deltaMs,
    afterGap,
  }));
  const lengthM = Math.max(1, ...runs.map(({samples}) => samples.at(-1)?.distanceM ?? 0));
  const tops = runs.map(({samples}) => Math.max(0, ...samples.map(sample => sample.speedKph)));
  const placeOf = distance => t('telemetry.metres', {distance});
  const brakeText = on => (on ? t('telemetry.on') : t('telemetry.off'));
  const shared = {placeOf, marks: sectorLines(runs).filter(Boolean)};
  const traced = {...shared, runs, pieces};

  return (
    <ChartArea to={lengthM} step={SCRUB_STEP_M}>
      <Trace
        {...traced}
        field="speedKph"
        title={t('telemetry.speed')}
        note={t('telemetry.topSpeed', {speeds: tops.join(' / ')})}
        textOf={speed => `${speed} ${t('telemetry.kph')}`}
        height={150}
        y={{from: 0, to: Math.max(300, ...tops), ticks: [0, 100, 200, 300]}}
      />
      {delta.length > 0 && (
        <DeltaChart {...shared} points={delta} names={[a.name, b.name]} height={96} />
      )}
      <Trace
        {...traced}
        field="throttle"
        title={t('telemetry.throttle')}
        textOf={share => `${share}%`}
        height={60}
        y={{from: 0, to: 100, ticks: [0, 100], format: share => `${share}%`}}
      />
      <Trace
        {...traced}
        field="brake"
        title={t('telemetry.brake')}
        textOf={brakeText}
        height={38}
        y={{from: 0, to: 1, ticks: [0, 1], format: brakeText}}
      />
      <Trace
        {...traced}
        field="gear"
        title={t('telemetry.gear')}
        textOf={String}
        height={84}
        x={{ticks: roundTicks(0, lengthM * 0.95, 4), format: placeOf}}
        y={{from: 0, to: TOP_GEAR, ticks: [2, 5, TOP_GEAR]}}
      />
      {pieces.length > runs.length && <Footnote text={t('telemetry.signalLost')} />}
      {delta.some(point => point.afterGap) && <Footnote text={t('telemetry.deltaLost')} />}
    </ChartArea>
  );
});

const Trace = ({runs, pieces, field, textOf, placeOf, ...chart}) => {
  const {t} = useTranslation();
  const lines = useMemo(() => pieces.map(piece => traceLine(piece, field)), [pieces, field]);
  const readout = distanceM => ({
    label: placeOf(distanceM),
    values: runs.map(({samples, name, colour}, id) => {
      const sample = sampleAt(samples, distanceM);
      const y = sample && Number(sample[field]);
      return {id, name, colour, y, text: sample ? textOf(y) : NO_VALUE};
    }),
  });
  return (
    <Chart label={t('telemetry.chart', {trace: chart.title})} readout={readout} {...chart}>
      {plot => <Lines plot={plot} lines={lines} />}
    </Chart>
  );
};
