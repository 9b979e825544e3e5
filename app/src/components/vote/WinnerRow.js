import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isOpen} from '../../../../core/polls';
import {eventName} from '../../i18n/names';
import {radii, space, usePalette} from '../../theme';
import {dotted} from '../../utils/phrases';
import {driverName, percentageText, sourceText} from '../../utils/voteHistory';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';

/** A finished race and its Driver of the Day. While its poll is open, nobody has won yet. */
export const WinnerRow = ({season, race, poll, verdict, onPress}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const open = isOpen(poll);
  const grandPrix = (
    <AppText variant="caps" colour="muted">
      {eventName(race.event)}
    </AppText>
  );
  const source = (
    <AppText variant="meta" colour="muted">
      {sourceText({race, poll, verdict})}
    </AppText>
  );

  if (!open && !verdict) {
    return (
      <View accessible style={[styles.blank, {borderColor: palette.border}]}>
        {grandPrix}
        {source}
      </View>
    );
  }

  const winners = open ? [] : verdict.shares.filter(share => share.leads);
  const names = winners.map(winner => driverName(season, winner.driverId));
  return (
    <Card testID={`winner-${race.eventId}`} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        {grandPrix}
        <AppText variant="button" colour={open ? 'link' : 'text'}>
          {open ? t('vote.open') : dotted(...names)}
        </AppText>
        {!open && source}
      </View>
      {!open && (
        <AppText variant="section" tabular>
          {percentageText(winners[0].percentage)}
        </AppText>
      )}
      <Icon name="forward" size={16} colour="muted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.m},
  texts: {flex: 1, gap: 2},
  blank: {
    gap: 2,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
