import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SvgXml} from 'react-native-svg';
import {colours, space} from '../../theme';
import {AppText} from '../AppText';
import {DarkPanel} from '../DarkPanel';
import {AnswerCard} from './AnswerCard';

/** `given` is the chosen option's index, null after a timeout, and undefined until then. */
export const Question = ({question: {prompt, options, correctIndex}, picture, given, onAnswer}) => {
  const {t} = useTranslation();
  const answered = given !== undefined;
  const markOf = index => {
    if (answered && index === correctIndex) return 'right';
    return index === given ? 'wrong' : undefined;
  };

  return (
    <>
      <DarkPanel style={styles.panel}>
        <AppText
          testID="quiz-prompt"
          role="heading"
          aria-level={2}
          variant={picture ? 'button' : 'hero'}
          style={styles.prompt}
        >
          {prompt}
        </AppText>
        {picture && (
          <View
            testID="quiz-picture"
            accessible
            role="img"
            aria-label={t('quiz.picture')}
            style={styles.picture}
          >
            <SvgXml
              xml={picture}
              color={colours.white}
              width="100%"
              height="100%"
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </DarkPanel>
      <View style={styles.answers}>
        {options.map((text, index) => (
          <AnswerCard
            key={text}
            text={text}
            mark={markOf(index)}
            onPress={answered ? undefined : () => onAnswer(index)}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  panel: {flexGrow: 4, justifyContent: 'center', padding: space.m},
  prompt: {textAlign: 'center'},
  picture: {flexGrow: 1, minHeight: 80},
  answers: {flexGrow: 1, gap: space.s},
});
