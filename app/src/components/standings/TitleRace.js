import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {radii, space} from '../../theme';
import {dotted} from '../../utils/phrases';
import {AppText} from '../AppText';
import {DarkPanel} from '../DarkPanel';
import {Icon} from '../Icon';

const MOST_NAMED = 3;

/** The champion, or who can still be, over a table's `rows`. Nothing while that is not known. */
export const TitleRace = ({rows, provisional}) => {
  const {t} = useTranslation();
  const [leader] = rows;
  if (!leader.title) return null;

  const won = leader.title === 'won';
  const contenders = rows.filter(row => row.title !== 'lost');
  const whoText = () => {
    if (won) return leader.name;
    if (contenders.length <= MOST_NAMED) return dotted(...contenders.map(row => row.shortName));
    if (contenders.length === rows.length) return t('standings.everyone');
    return t('standings.topCount', {number: contenders.length});
  };

  return (
    <DarkPanel accessible testID="title-race" style={styles.banner}>
      <View style={styles.line}>
        <AppText variant="caps" colour="link" style={styles.who}>
          {dotted(
            won ? t('standings.champion') : t('standings.titleOpen'),
            won && provisional && t('home.provisional'),
          )}
        </AppText>
        {!won && (
          <AppText variant="caps" colour="muted" style={styles.left}>
            {t('standings.pointsLeft')}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="button" style={styles.who}>
          {whoText()}
        </AppText>
        {won ? (
          <Icon name="trophy" size={20} colour="link" />
        ) : (
          <AppText variant="button" tabular>
            {leader.pointsLeft}
          </AppText>
        )}
      </View>
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    marginHorizontal: space.gutter,
    marginVertical: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderRadius: radii.card,
  },
  line: {flexDirection: 'row', gap: space.m},
  who: {flex: 1},
  left: {maxWidth: '42%', textAlign: 'right'},
});
