import {StyleSheet, View} from 'react-native';
import {BlurView} from '@react-native-community/blur';
import {colours, tint} from '../theme';

/** The blur alone turns mid-grey over a light page, where the labels would lose their contrast. */
export const TabBarBackground = () => (
  <>
    <BlurView
      blurType="dark"
      blurAmount={10}
      reducedTransparencyFallbackColor={colours.tabBar}
      style={StyleSheet.absoluteFill}
    />
    <View style={styles.shade} />
  </>
);

const styles = StyleSheet.create({shade: {flex: 1, backgroundColor: tint(colours.shell, 0.6)}});
