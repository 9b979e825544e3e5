import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {fillsRound, QUESTION_SECONDS, ROUND_CATEGORIES, ROUND_LENGTH} from '../../../core/quiz';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {CategoryCard} from '../components/quiz/CategoryCard';
import {useQuizPack} from '../hooks/useQuizPack';
import {space} from '../theme';

export const QuizScreen = ({navigation}) => {
  const {t} = useTranslation();
  const query = useQuizPack();
  const rules = t('quiz.rules', {questions: ROUND_LENGTH, seconds: QUESTION_SECONDS});

  return (
    <Page>
      <PageHeader title={t('tabs.quiz')} subtitle={rules} />
      <PageScroll contentContainerStyle={styles.body}>
        <QueryView query={query}>
          {({questions}) =>
            fillsRound(questions, 'mixed') ? (
              <View style={styles.cards}>
                {ROUND_CATEGORIES.map(category => (
                  <CategoryCard
                    key={category}
                    category={category}
                    playable={fillsRound(questions, category)}
                    onPress={() => navigation.navigate('QuizRound', {category})}
                  />
                ))}
              </View>
            ) : (
              <EmptyState icon="quiz" title={t('quiz.tooFew')} message={t('quiz.emptyMessage')} />
            )
          }
        </QueryView>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  cards: {gap: space.m, paddingHorizontal: space.gutter, paddingTop: space.s},
});
