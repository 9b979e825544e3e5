import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, space, usePalette} from '../../../theme';
import {dotted} from '../../../utils/phrases';
import {deltaText, timeText} from '../../../utils/timeText';
import {raceGapText, tallyText, tyreText} from '../../../utils/tower/text';
import {AppText} from '../../AppText';
import {ColourBar} from '../../ColourBar';
import {IconButton} from '../../IconButton';
import {TyreCell} from './TowerCells';
import {TowerText} from './TowerText';

const factsOf = (row, rows, t) => {
  const laps = [
    [t('tower.last'), timeText(row.lastLapMs)],
    [t('tower.best'), timeText(row.bestLapMs)],
  ];
  if (!row.race) return [...laps, [t('tower.toLeader'), deltaText(row.gapToLeaderMs)]];
  const racing = row.out ? [] : rows.filter(other => !other.out);
  const [ahead, behind] = [-1, 1].map(step => racing[racing.indexOf(row) + step]);
  return [
    [t('followed.ahead'), raceGapText(row.gapToAheadMs), ahead?.code],
    [t('followed.behind'), raceGapText(behind?.gapToAheadMs), behind?.code],
    ...laps,
  ];
};

/** The chosen car's `row`, out of the tower's `rows`, with the controls for following it. */
export const FollowedCard = ({row, rows, following, onFollow, onClose}) => {
  const {t} = useTranslation();
  return (
    <View testID="followed" style={[styles.card, {backgroundColor: usePalette().surface}]}>
      <View style={styles.top}>
        <AppText variant="section" tabular>
          {t('home.position', {position: row.position})}
        </AppText>
        <ColourBar colour={row.colour} />
        <View style={styles.names}>
          <TowerText variant="row" numberOfLines={1}>
            {row.name}
          </TowerText>
          <View style={styles.detail}>
            {row.compound && (
              <View accessible role="img" aria-label={tyreText(row, t)}>
                <TyreCell compound={row.compound} age={row.tyreAge} />
              </View>
            )}
            <TowerText numberOfLines={1} colour="muted" style={styles.names}>
              {dotted(tallyText(row, t), row.status && t(`tower.${row.status}`))}
            </TowerText>
          </View>
        </View>
        <IconButton
          icon="follow"
          label={following ? t('followed.pause') : t('followed.resume')}
          active={following}
          onPress={() => onFollow(!following)}
        />
        <IconButton icon="close" label={t('followed.stop')} onPress={onClose} />
      </View>
      <View style={styles.facts}>
        {factsOf(row, rows, t).map(([label, value, code]) => (
          <View key={label} accessible style={styles.fact}>
            <TowerText numberOfLines={1} colour="muted">
              {label}
            </TowerText>
            <TowerText variant="value">{code ? `${code} ${value}` : value}</TowerText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    marginHorizontal: space.s,
    marginTop: space.s,
    paddingHorizontal: 10,
    paddingVertical: space.s,
    borderRadius: radii.card,
  },
  top: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  names: {flex: 1, gap: 2},
  detail: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  facts: {flexDirection: 'row', justifyContent: 'space-between', gap: space.s},
  fact: {flexShrink: 1},
});
