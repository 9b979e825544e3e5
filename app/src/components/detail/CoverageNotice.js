import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {raceCoverage, timedCoverage} from '../../../../core/coverage';
import {isRace} from '../../../../core/sessions';
import {formatDate} from '../../i18n/dates';
import {space} from '../../theme';
import {dotted} from '../../utils/phrases';
import {Notice} from '../Notice';
import {useSessionScope} from './SessionScope';

const rangeText = ends => [...new Set(ends)].join('–');

const raceText = (laps, results, t) => {
  const part = raceCoverage(laps, results);
  if (!part) return null;
  const {ranges, total} = part;
  if (ranges.length === 0) return t('laps.inPart', {laps: 0, total});
  const isOne = new Set(ranges.flat()).size === 1;
  return t(isOne ? 'laps.onlyLap' : 'laps.onlyLaps', {laps: ranges.map(rangeText).join(', ')});
};

const timedText = (laps, results, t) => {
  const part = timedCoverage(laps, results);
  const when = part?.between && rangeText(part.between.map(at => formatDate(at, 'time')));
  return part && dotted(t('laps.inPart', {laps: part.count, total: part.total}), when);
};

/** Says which laps a partly recorded session has. */
export const CoverageNotice = ({laps}) => {
  const {t} = useTranslation();
  const {session, results} = useSessionScope();
  const textOf = isRace(session.type) ? raceText : timedText;
  const text = useMemo(() => textOf(laps, results, t), [textOf, laps, results, t]);
  return text && <Notice text={text} style={styles.notice} />;
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginVertical: space.xs},
});
