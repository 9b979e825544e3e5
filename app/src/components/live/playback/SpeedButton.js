import {memo, useState} from 'react';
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
        icon="stopwatch"
        label={nameOf(speed)}
        aria-label={spoken(t('watch.speed'), nameOf(speed))}
        onPress={() => setOpen(true)}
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
