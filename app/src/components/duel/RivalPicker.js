import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {driverOption} from '../../utils/entrants';
import {ColourBar} from '../ColourBar';
import {PickerButton} from '../PickerButton';

/** Picks one side's `driver`, and refuses the `rival` on the other. */
export const RivalPicker = ({title, drivers, driver, rival, onChange}) => {
  const {t} = useTranslation();
  const options = drivers.map(each => ({
    ...driverOption(each),
    ...(each.id === rival.id && {disabled: true, detail: t('duel.taken')}),
  }));
  return (
    <PickerButton
      title={title}
      options={options}
      value={driver.id}
      onChange={onChange}
      style={styles.picker}
    >
      <ColourBar colour={driver.colour} style={styles.bar} />
    </PickerButton>
  );
};

const styles = StyleSheet.create({picker: {flex: 1}, bar: {height: 20}});
