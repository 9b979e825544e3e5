import {memo, useContext} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useIsDrawn} from '../../../hooks/useIsDrawn';
import {space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {Chip} from '../../Chip';
import {SwipeLock} from '../../SwipeLock';

const IN_VIEW = 5;

/** A chip for each driver, on for those `picked`. Scrolling them does not turn the page. */
export const DriverChips = memo(({drivers, onToggle}) => {
  const {t} = useTranslation();
  const lockSwipe = useContext(SwipeLock);
  const shown = useIsDrawn() ? drivers : drivers.slice(0, IN_VIEW);
  return (
    <ScrollView
      horizontal
      role="toolbar"
      accessibilityLabel={t('laps.pickOut')}
      showsHorizontalScrollIndicator={false}
      onTouchStart={() => lockSwipe(true)}
      onTouchEnd={() => lockSwipe(false)}
      onTouchCancel={() => lockSwipe(false)}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {shown.map(({id, code, name, colour, picked}) => (
        <Chip
          key={id}
          label={code}
          aria-label={spoken(code, name)}
          dot={colour}
          selected={picked}
          onPress={() => onToggle(id)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  chips: {gap: 6, paddingHorizontal: space.gutter},
});
