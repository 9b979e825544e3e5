import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {usePalette} from '../theme';

export const Spinner = () => {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().link}
      accessibilityLabel={t('common.loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 40}});
