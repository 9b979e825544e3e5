import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../hooks/useFirstRows';
import {palettes, radii, space} from '../../theme';
import {segmentName} from '../../utils/classification';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {LapComparison} from '../detail/LapComparison';
import {lapName, lapRemarks} from '../detail/lapText';
import {useSessionScope} from '../detail/SessionScope';

const IN_VIEW = 2;

/** The two `best` laps, then all the `pairs` under a heading for each segment and kind of lap. */
export const DuelLaps = ({best, pairs, codes}) => {
  const {t} = useTranslation();
  const {type} = useSessionScope().session;
  const headingOf = pair => {
    if (pair === best) return t('duel.bestLaps');
    const segment = segmentName(pair.segment, type);
    return pair.attempt ? t('duel.attempts', {segment}) : t('duel.others', {segment});
  };
  const captionOf = lap => lap && dotted(lapName(lap), ...lapRemarks(lap, type));
  const shown = useFirstRows(best.a && best.b ? [best, ...pairs] : pairs, IN_VIEW);
  const headings = shown.map(headingOf);

  return (
    <View style={styles.list}>
      {shown.map((pair, index) => (
        <Fragment key={index}>
          {headings[index] !== headings[index - 1] && (
            <AppText role="heading" aria-level={2} variant="section" style={styles.heading}>
              {headings[index]}
            </AppText>
          )}
          <LapComparison
            testID={pair === best ? 'best-laps' : 'lap-pair'}
            pair={pair}
            codes={codes}
            captions={[pair.a, pair.b].map(captionOf)}
            style={styles.card}
          />
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: space.s, marginHorizontal: space.gutter},
  heading: {marginTop: space.gutter},
  card: {padding: space.m, borderRadius: radii.card, backgroundColor: palettes.dark.surface},
});
