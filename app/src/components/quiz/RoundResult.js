import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {scoreOf} from '../../../../core/quiz';
import {space} from '../../theme';
import {DarkPanel} from '../DarkPanel';
import {Icon} from '../Icon';
import {StatusPill} from '../StatusPill';
import {ScoreFigure} from './ScoreFigure';

export const RoundResult = ({marks, total, scoreToBeat}) => {
  const {t} = useTranslation();
  const score = scoreOf(marks);
  const isNewBest = score > scoreToBeat;
  return (
    <DarkPanel style={styles.panel}>
      <Icon name={isNewBest ? 'trophy' : 'flag'} size={48} colour="link" />
      <ScoreFigure
        testID="quiz-score"
        label={t('quiz.score')}
        score={score}
        total={total}
        variant="feature"
        style={styles.centred}
      />
      {isNewBest && <StatusPill label={t('quiz.newBest')} colour="good" />}
      <ScoreFigure
        label={t('quiz.best')}
        score={Math.max(score, scoreToBeat)}
        total={total}
        style={styles.centred}
      />
    </DarkPanel>
  );
};

const styles = StyleSheet.create({
  panel: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l},
  centred: {alignItems: 'center'},
});
