import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useTranslation} from 'react-i18next';
import {toScreen} from '../../../../../core/track';
import {fonts} from '../../../theme';
import {roomAround} from '../../../utils/map/shownLabels';
import {centred, HIDDEN, Layer, MapText, MOVING, placedAt} from './parts';

const FADE_WITHIN = 6;

/** The names of the sectors and the pit lane, each beside its stretch. They give way to cars' codes. */
export const Signs = memo(({signs, glance}) => {
  const {t} = useTranslation();
  return (
    <Layer>
      {signs.map(({sector, point, away}) => (
        <Sign key={sector ?? 'pit'} {...{point, away, glance}} testID={`sign-${sector ?? 'pit'}`}>
          {sector ? t('tower.sector', {number: sector}) : t('tower.pit')}
        </Sign>
      ))}
    </Layer>
  );
});

const Sign = ({point, away, glance, testID, children}) => {
  const place = useAnimatedStyle(() => {
    const {fit} = glance.get();
    if (!fit) return HIDDEN;
    const on = toScreen(fit, point);
    const [x, y] = [on.x + away.x, on.y + away.y];
    return placedAt(x, y, clamp(roomAround(glance.get(), x, y) / FADE_WITHIN, 0, 1));
  });
  return (
    <Animated.View testID={testID} style={[MOVING, place]}>
      <View style={styles.sign}>
        <MapText colour="muted" style={styles.text}>
          {children}
        </MapText>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sign: centred(60, 14),
  text: {...fonts.medium, fontSize: 9},
});
