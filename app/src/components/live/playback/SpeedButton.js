import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {watchPlayer} from '../../../services/live/watchPlayer';
import {spoken} from '../../../utils/phrases';
import {PickerSheet} from '../../PickerSheet';
import {PillButton} from '../../PillButton';

const nameOf = speed => `${speed}×`;
const OPTIONS = [1, 2, 4, 8, 16].map(value => ({value, label: nameOf(value)}));

export const SpeedButton = memo(({speed}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PillButton
        compact
        kind="secondary"
        label={nameOf(speed)}
        aria-label={spoken(t('watch.speed'), nameOf(speed))}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <PickerSheet
        visible={open}
        title={t('watch.speed')}
        options={OPTIONS}
        value={speed}
        onChange={watchPlayer.setSpeed}
        onClose={() => setOpen(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({button: {paddingHorizontal: 6}});
