import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {topSpeeds, trapRanking} from '../../../../../core/speedTraps';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {NO_VALUE} from '../../../utils/timeText';
import {Footnote} from '../Footnote';
import {sectorNames} from '../lapText';
import {useSessionScope} from '../SessionScope';
import {TimesHeads, TimesRow} from '../TimesRow';

const IN_VIEW = 9;

/** The traps' short names, by their fields, in the lap's order. */
export const trapNames = t => {
  const [i1, i2] = sectorNames();
  return {i1, i2, fl: t('telemetry.finishLine'), st: t('telemetry.trap')};
};

/** Each driver's highest speeds, quickest through the speed trap first. */
export const SpeedTraps = ({laps}) => {
  const {t} = useTranslation();
  const {entrantOf} = useSessionScope();
  const [rows, tops] = useMemo(() => [trapRanking(laps), topSpeeds(laps)], [laps]);
  const {st: trapName, ...names} = trapNames(t);

  const rowOf = ({driverId, speedsKph}, index) => {
    const figure = speedsKph.st && `${speedsKph.st} ${t('telemetry.kph')}`;
    const entrant = entrantOf(driverId);
    return (
      <TimesRow
        key={driverId}
        entrant={entrant}
        position={speedsKph.st && index + 1}
        detail={entrant.teamName}
        figure={figure ?? NO_VALUE}
        facts={[figure && `${trapName} ${figure}`]}
        times={Object.entries(names).map(([trap, name]) => ({
          name,
          text: speedsKph[trap] && String(speedsKph[trap]),
          fastest: speedsKph[trap] === tops[trap],
        }))}
      />
    );
  };

  return (
    <>
      <Footnote text={t('telemetry.trapsHint')} />
      <TimesHeads names={Object.values(names)} />
      {useFirstRows(rows, IN_VIEW).map(rowOf)}
    </>
  );
};
