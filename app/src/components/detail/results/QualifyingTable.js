import {Fragment, memo, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Q_SEGMENTS} from '../../../../../core/laps';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {palettes, space, tint} from '../../../theme';
import {
  Q_TIME_FIELDS,
  qualifyingGroups,
  segmentBests,
  segmentName,
} from '../../../utils/classification';
import {dotted} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {useSessionScope} from '../SessionScope';
import {TimesHeads, TimesRow} from '../TimesRow';
import {lapGapText, reasonText, statusName} from './resultText';

/** Each driver's three times, with a line wherever a segment knocked cars out. */
export const QualifyingTable = ({results}) => {
  const {t} = useTranslation();
  const {type} = useSessionScope().session;
  const bests = useMemo(() => segmentBests(results), [results]);
  const cutText = segment =>
    segment ? t('result.outIn', {segment: segmentName(segment, type)}) : t('result.NC');
  const rows = qualifyingGroups(results).flatMap((group, order) =>
    group.results.map((result, index) => ({
      result,
      cut: order > 0 && index === 0 && cutText(group.segment),
    })),
  );

  return (
    <>
      <TimesHeads names={Q_SEGMENTS.map(segment => segmentName(segment, type))} />
      {useFirstRows(rows).map(({result, cut}) => (
        <Fragment key={result.driverId}>
          {cut && (
            <AppText role="heading" aria-level={2} variant="caps" colour="bad" style={styles.cut}>
              {cut}
            </AppText>
          )}
          <QualifyingRow result={result} bests={bests} />
        </Fragment>
      ))}
    </>
  );
};

const QualifyingRow = memo(({result, bests}) => {
  const {session, entrantOf} = useSessionScope();
  const entrant = entrantOf(result.driverId);
  const [gap, reason] = [lapGapText(result), reasonText(result)];
  return (
    <TimesRow
      entrant={entrant}
      position={result.position}
      detail={dotted(entrant.teamName, reason)}
      figure={gap ?? timeText(result.time)}
      facts={[statusName(result) ?? gap, reason]}
      times={Q_TIME_FIELDS.map((field, index) => ({
        name: segmentName(Q_SEGMENTS[index], session.type),
        ms: result[field],
        fastest: result[field] === bests[index],
      }))}
    />
  );
});

const styles = StyleSheet.create({
  cut: {
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    backgroundColor: tint(palettes.dark.bad, 0.1),
  },
});
