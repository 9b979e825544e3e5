import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectQuizScores} from '../../store/quizScores';
import {radii, space, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {CATEGORIES} from './categories';
import {ScoreFigure} from './ScoreFigure';

export const CategoryCard = ({category, playable, onPress}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const {icon, title, hint} = CATEGORIES[category];
  const scores = useSelector(selectQuizScores);
  const figureOf = (label, {score, total}) => (
    <ScoreFigure label={label} score={score} total={total} style={styles.column} />
  );
  const [best, latest] = [scores.best[category], scores.latest[category]];

  return (
    <Card testID={`quiz-${category}`} disabled={!playable} onPress={onPress} style={styles.card}>
      <View style={styles.head}>
        <View style={[styles.tile, {backgroundColor: palette.highlight}]}>
          <Icon name={icon} size={28} colour="link" />
        </View>
        <View style={styles.column}>
          <AppText variant="section">{t(title)}</AppText>
          <AppText variant="value" colour="muted">
            {playable ? t(hint) : t('quiz.tooFew')}
          </AppText>
        </View>
        <Icon name="forward" size={18} colour="muted" />
      </View>
      <View style={[styles.scores, {borderColor: palette.border}]}>
        {best && figureOf(t('quiz.best'), best)}
        {latest && figureOf(t('quiz.latest'), latest)}
        {!best && (
          <AppText variant="caps" colour="muted">
            {t('quiz.notPlayed')}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.gutter},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  tile: {padding: space.m, borderRadius: radii.card},
  column: {flex: 1, gap: 2},
  scores: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.m,
    paddingTop: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
