import {useEffect} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colours, radii, space, usePalette} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

// Narrow enough to clear the notch of a phone on its side.
const WIDEST = 560;
const RISE = 160;
const SPRING = {duration: 250, dampingRatio: 1};
// Left to itself, a modal turns an iPhone's screen upright.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A bottom sheet in the tone of the page that opens it. Its children scroll. */
export const Sheet = ({visible, title, onClose, children}) => (
  <Modal
    visible={visible}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    supportedOrientations={ORIENTATIONS}
    aria-label={title}
    onRequestClose={onClose}
  >
    <View style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      <Panel title={title} onClose={onClose}>
        {children}
      </Panel>
    </View>
  </Modal>
);

const Panel = ({title, onClose, children}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + space.section;
  const drop = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({transform: [{translateY: drop.get()}]}));

  useEffect(() => {
    drop.set(withSpring(0, SPRING));
  }, [drop]);

  return (
    <Animated.View style={[styles.panel, {backgroundColor: palette.surface}, rising]}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.body, {paddingBottom}]}>
        {children}
      </ScrollView>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colours.scrim},
  outside: {flex: 1},
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST,
    maxHeight: '80%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.gutter,
    paddingBottom: space.s,
  },
  title: {flex: 1},
  body: {paddingHorizontal: space.l},
});
