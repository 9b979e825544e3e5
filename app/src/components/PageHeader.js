import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {space} from '../theme';
import {AppText} from './AppText';
import {FittedText} from './FittedText';
import {IconButton} from './IconButton';

/** The row at the top of a page, which begins with a button if it has a way `back`. */
export const HeaderRow = ({back, style, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, style]}>
      {back && (
        <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      {children}
    </View>
  );
};

/** A tab's large title or, with `back`, a sub-screen's compact one. Children go on the right. */
export const PageHeader = ({title, subtitle, back = false, children}) => (
  <HeaderRow back={back}>
    <View style={styles.titles}>
      <FittedText role="heading" variant={back ? 'section' : 'title'} text={title} />
      {Boolean(subtitle) && (
        <AppText variant="meta" colour="muted">
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </HeaderRow>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
  titles: {flex: 1},
});
