import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../constants/time';
import {useNow} from '../hooks/useNow';
import {space} from '../theme';
import {AppText} from './AppText';

/** Days, hours and minutes until an instant; on the last day, hours, minutes and seconds. */
export const Countdown = ({to, style}) => {
  const {t} = useTranslation();
  const left = Math.max(0, to - useNow());
  const units = [
    [t('countdown.days'), Math.floor(left / DAY_MS)],
    [t('countdown.hours'), Math.floor((left % DAY_MS) / HOUR_MS)],
    [t('countdown.minutes'), Math.floor((left % HOUR_MS) / MINUTE_MS)],
    [t('countdown.seconds'), Math.floor((left % MINUTE_MS) / SECOND_MS)],
  ];
  const shown = left >= DAY_MS ? units.slice(0, 3) : units.slice(1);

  return (
    <View accessible role="timer" style={[styles.columns, style]}>
      {shown.map(([label, count]) => (
        <View key={label} style={styles.column}>
          <AppText variant="meta" colour="muted">
            {label}
          </AppText>
          <AppText variant="figure" tabular>
            {String(count).padStart(2, '0')}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: space.gutter},
  column: {flexGrow: 1, minWidth: 60},
});
