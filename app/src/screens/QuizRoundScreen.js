import {useState} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {QUESTION_SECONDS} from '../../../core/quiz';
import {AppText} from '../components/AppText';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PillButton} from '../components/PillButton';
import {CATEGORIES} from '../components/quiz/categories';
import {MarkStrip} from '../components/quiz/MarkStrip';
import {Question} from '../components/quiz/Question';
import {RoundResult} from '../components/quiz/RoundResult';
import {TimerRing} from '../components/quiz/TimerRing';
import {useBottomInset} from '../hooks/useBottomInset';
import {useQuizPack} from '../hooks/useQuizPack';
import {useQuizRound} from '../hooks/useQuizRound';
import {useSettled} from '../hooks/useSettled';
import {hapticTick} from '../services/haptics';
import {space} from '../theme';

const RIGHT = {colour: 'good', shown: 'quiz.right', spoken: 'quiz.rightSpoken'};
const WRONG = {colour: 'bad', shown: 'quiz.wrong', spoken: 'quiz.wrongSpoken'};
const LATE = {colour: 'bad', shown: 'quiz.late', spoken: 'quiz.lateSpoken'};

const verdictOn = (given, {correctIndex}) => {
  if (given === correctIndex) return RIGHT;
  return given === null ? LATE : WRONG;
};

export const QuizRoundScreen = ({navigation, route}) => {
  const {category} = route.params;
  const {t} = useTranslation();
  const paddingBottom = useBottomInset() + space.m;
  // The pack that the Quiz tab offered: a refresh must not change a round in play.
  const [pack] = useState(useQuizPack().data);
  const round = useQuizRound(pack, category);
  const {question, given, marks, index, total} = round;
  const verdict = given === undefined ? null : verdictOn(given, question);
  // The first answers and the score's buttons appear under the finger that called them up.
  const pointerEvents = useSettled(question ? 'questions' : 'score') ? 'auto' : 'none';

  const answer = option => {
    round.answer(option);
    hapticTick();
    const right = question.options[question.correctIndex];
    AccessibilityInfo.announceForAccessibility(
      t(verdictOn(option, question).spoken, {answer: right}),
    );
  };

  return (
    <Page>
      <PageHeader
        back
        title={t(CATEGORIES[category].title)}
        subtitle={question && t('quiz.progress', {number: index + 1, total})}
      >
        {question && (
          <TimerRing
            key={index}
            seconds={QUESTION_SECONDS}
            stopped={Boolean(verdict)}
            onTimeout={() => answer(null)}
          />
        )}
      </PageHeader>
      <MarkStrip marks={marks} total={total} style={styles.marks} />
      <ScrollView
        key={index}
        tabIndex={0}
        style={{pointerEvents}}
        contentContainerStyle={styles.body}
      >
        {question ? (
          <Question
            question={question}
            picture={pack.pictures[question.imageUrl]}
            given={given}
            onAnswer={answer}
          />
        ) : (
          <RoundResult marks={marks} total={total} scoreToBeat={round.scoreToBeat} />
        )}
      </ScrollView>
      {question ? (
        <View style={[styles.foot, styles.row, {paddingBottom}]}>
          <AppText variant="section" colour={verdict?.colour} style={styles.verdict}>
            {verdict && t(verdict.shown)}
          </AppText>
          <PillButton
            testID="quiz-next"
            compact
            label={index + 1 < total ? t('quiz.next') : t('quiz.finish')}
            kind={verdict ? 'main' : 'secondary'}
            disabled={!verdict}
            onPress={round.next}
            style={styles.next}
          />
        </View>
      ) : (
        <View style={[styles.foot, {paddingBottom, pointerEvents}]}>
          <PillButton label={t('quiz.again')} onPress={round.restart} />
          <PillButton
            testID="quiz-done"
            kind="secondary"
            label={t('quiz.done')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  marks: {marginHorizontal: space.gutter, marginTop: space.xs, marginBottom: space.m},
  body: {flexGrow: 1, gap: space.m, paddingHorizontal: space.gutter},
  foot: {gap: space.s, paddingHorizontal: space.gutter, paddingTop: space.m},
  row: {flexDirection: 'row', alignItems: 'center'},
  verdict: {flex: 1},
  next: {minWidth: '45%', maxWidth: '60%'},
});
