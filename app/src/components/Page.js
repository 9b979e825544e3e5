import {StatusBar, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {useShape} from '../hooks/useShape';
import {selectDemo} from '../store/backend';
import {selectSaveFailed} from '../store/storage';
import {colours, palettes, radii, space, Tone} from '../theme';
import {AppText} from './AppText';
import {Notice} from './Notice';

export const COLUMN_WIDTH = 680;

/**
 * The root of every screen: its tone, the room for the status bar, and the Demo badge. On its side
 * or on a tablet it is a column in the middle, unless it is `wide` and has a layout for those.
 */
export const Page = ({tone = 'light', wide = false, testID, children}) => {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  const {width} = useShape();
  const margin = wide ? 0 : Math.max(0, (width - COLUMN_WIDTH) / 2);
  const focused = useIsFocused();
  const demo = useSelector(selectDemo);
  const saveFailed = useSelector(selectSaveFailed);
  const frame = {
    backgroundColor: palettes[tone].page,
    paddingTop: top,
    paddingLeft: left + margin,
    paddingRight: right + margin,
  };

  return (
    <Tone value={tone}>
      <View testID={testID} style={[styles.page, frame]}>
        {focused && <StatusBar barStyle={tone === 'dark' ? 'light-content' : 'dark-content'} />}
        {demo && <DemoBadge />}
        {saveFailed && <Notice colour="bad" text={t('common.saveFailed')} style={styles.notice} />}
        {children}
      </View>
    </Tone>
  );
};

const DemoBadge = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.demo}>
      <View style={styles.badge}>
        <AppText variant="caps" colour={colours.ink}>
          {t('common.demo')}
        </AppText>
      </View>
      <AppText variant="meta" colour="muted">
        {t('common.simulated')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  demo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: 3,
  },
  badge: {
    backgroundColor: colours.demo,
    borderRadius: radii.pill,
    paddingHorizontal: space.s,
    paddingVertical: 1,
  },
  notice: {margin: space.s},
});
