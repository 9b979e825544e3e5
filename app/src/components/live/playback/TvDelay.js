import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {MAX_TV_DELAY_S, selectSettings, settingsChanged} from '../../../store/settings';
import {space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {AppText} from '../../AppText';
import {IconButton} from '../../IconButton';
import {PillButton} from '../../PillButton';
import {Sheet} from '../../Sheet';
import {TvMatch} from './TvMatch';
import {useSliding, ValueSlider} from './ValueSlider';

const SecondaryPill = props => <PillButton compact kind="secondary" {...props} />;

/** Shows the TV delay, if there is one. `as` is the kind of button. */
export const TvDelayButton = memo(({as: Button = SecondaryPill, onPress}) => {
  const {t} = useTranslation();
  const {tvDelayS} = useSelector(selectSettings);
  const seconds = t('tvDelay.seconds', {seconds: tvDelayS});
  return (
    <Button
      icon="tv"
      label={tvDelayS > 0 ? seconds : t('tvDelay.title')}
      aria-label={spoken(t('tvDelay.title'), seconds)}
      onPress={onPress}
    />
  );
});

export const TvDelaySheet = ({visible, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const setDelay = seconds => dispatch(settingsChanged({tvDelayS: Math.round(seconds)}));
  const [delayS, sliding] = useSliding(useSelector(selectSettings).tvDelayS, setDelay);
  const seconds = t('tvDelay.seconds', {seconds: delayS});

  return (
    <Sheet visible={visible} title={t('tvDelay.title')} onClose={onClose}>
      <AppText colour="muted">{t('tvDelay.hint')}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('tvDelay.less')}
          disabled={delayS === 0}
          onPress={() => setDelay(delayS - 1)}
        />
        <AppText variant="feature" tabular>
          {seconds}
        </AppText>
        <IconButton
          icon="plus"
          label={t('tvDelay.more')}
          disabled={delayS === MAX_TV_DELAY_S}
          onPress={() => setDelay(delayS + 1)}
        />
      </View>
      <ValueSlider
        label={t('tvDelay.title')}
        text={seconds}
        value={delayS}
        most={MAX_TV_DELAY_S}
        step={1}
        {...sliding}
      />
      <TvMatch delayS={delayS} onChange={setDelay} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.s,
  },
});
