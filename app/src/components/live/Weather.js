import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colours, fonts, space} from '../../theme';
import {NO_VALUE} from '../../utils/timeText';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const degrees = value => (value === null ? NO_VALUE : `${Math.round(value)}°`);

/** A frame's `weather`. Rain is named only while it falls. */
export const Weather = memo(({airC, trackC, windKph, rain}) => {
  const {t} = useTranslation();
  const wind = windKph === null ? NO_VALUE : t('weather.speed', {speed: Math.round(windKph)});
  return (
    <View testID="weather" accessible style={styles.weather}>
      <Reading name={t('weather.air')} value={degrees(airC)} />
      <Reading name={t('weather.track')} value={degrees(trackC)} />
      <Reading name={t('weather.wind')} value={wind} />
      {rain && (
        <View style={styles.reading}>
          <Small colour={colours.tyres.wet}>{t('weather.rain')}</Small>
          <Icon name="rain" size={15} colour={colours.tyres.wet} filled />
        </View>
      )}
    </View>
  );
});

const Small = props => <AppText variant="small" allowFontScaling={false} {...props} />;

const Reading = ({name, value}) => (
  <View style={styles.reading}>
    <Small colour="muted">{name}</Small>
    <Small tabular style={styles.value}>
      {value}
    </Small>
  </View>
);

const styles = StyleSheet.create({
  weather: {flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: space.xs},
  reading: {alignItems: 'center'},
  value: {...fonts.bold, fontSize: 12},
});
