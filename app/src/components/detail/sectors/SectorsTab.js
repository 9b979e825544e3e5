import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {bestsOf, driverBests} from '../../../../../core/laps';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {timeText} from '../../../utils/timeText';
import {LapsView} from '../LapsView';
import {sectorNames} from '../lapText';
import {useSessionScope} from '../SessionScope';
import {TimesHeads, TimesRow} from '../TimesRow';
import {BestSectors} from './BestSectors';

const IN_VIEW = 9;

export const SectorsTab = memo(({onOpenLap}) => (
  <LapsView>{laps => <Sectors laps={laps} onOpenLap={onOpenLap} />}</LapsView>
));

const Sectors = memo(({laps, onOpenLap}) => {
  const {t} = useTranslation();
  const [overall, rows] = useMemo(() => [bestsOf(laps), driverBests(laps)], [laps]);
  return (
    <>
      <BestSectors overall={overall} rows={rows} />
      <TimesHeads names={[...sectorNames(), t('sectors.ideal')]} />
      {useFirstRows(rows, IN_VIEW).map((row, index) => (
        <SectorsRow
          key={row.driverId}
          row={row}
          rank={index + 1}
          overall={overall}
          onOpenLap={onOpenLap}
        />
      ))}
    </>
  );
});

const SectorsRow = memo(({row: {driverId, best, sectorsMs, idealMs}, rank, overall, onOpenLap}) => {
  const {t} = useTranslation();
  const figure = timeText(best?.timeMs);
  const leftMs = best && idealMs ? best.timeMs - idealMs : 0;
  const left = leftMs > 0 && t('sectors.overIdeal', {gap: timeText(leftMs)});
  const sectors = sectorNames().map((name, index) => ({
    name,
    ms: sectorsMs[index],
    fastest: sectorsMs[index] === overall.sectorsMs[index],
  }));

  return (
    <TimesRow
      entrant={useSessionScope().entrantOf(driverId)}
      position={best && rank}
      detail={left}
      figure={figure}
      facts={[best && `${t('result.bestLap')} ${figure}`, left]}
      times={[...sectors, {name: t('sectors.idealLap'), ms: idealMs}]}
      onPress={best?.hasTelemetry && (() => onOpenLap(best))}
    />
  );
});
