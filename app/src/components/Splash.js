import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import mark from '../constants/mark.json';
import {colours} from '../theme';

/** The app's mark, shown while settings and the language load. */
export const Splash = () => (
  <View style={styles.splash}>
    <Svg width={200} height={200} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Path d={mark.track} fill="none" stroke={colours.white} strokeWidth={mark.strokeWidth} />
      <Circle {...mark.car} fill={colours.white} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
  },
});
