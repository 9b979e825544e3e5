import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {spoken} from '../../utils/phrases';
import {AppText} from '../AppText';

/** A small label over a large score. */
export const ScoreFigure = ({label, score, total, variant = 'figure', ...rest}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(label, t('quiz.outOf', {score, total}))}
      {...rest}
    >
      <AppText variant="caps" colour="muted">
        {label}
      </AppText>
      <AppText variant={variant} tabular>
        {score}
        <AppText variant="section" colour="muted">{` / ${total}`}</AppText>
      </AppText>
    </View>
  );
};
