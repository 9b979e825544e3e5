import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {SegmentedControl} from '../SegmentedControl';

/** Chooses among a tab's views, given as `{value: label}`. With only one there is nothing to show. */
export const ViewChoice = ({views, value, onChange}) => {
  const {t} = useTranslation();
  const options = Object.entries(views)
    .filter(([, label]) => label)
    .map(([each, label]) => ({value: each, label}));
  return (
    options.length > 1 && (
      <SegmentedControl
        label={t('detail.view')}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.choice}
      />
    )
  );
};

const styles = StyleSheet.create({
  choice: {marginHorizontal: space.gutter, marginVertical: space.xs},
});
