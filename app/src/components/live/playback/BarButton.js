import {StyleSheet, View} from 'react-native';
import {useSize} from '../../../hooks/useSize';
import {IconButton} from '../../IconButton';
import {PillButton} from '../../PillButton';

const LEAST_PILL_WIDTH = 104;
const LEAST_WIDTH_WITH_ICON = 150;

/** The middle of the bar. It gives up its icon where room is short, and its words where none is. */
export const BarButton = ({icon, label, main = false, ...rest}) => {
  const [size, onLayout] = useSize();
  const width = size?.width ?? Infinity;
  return (
    <View onLayout={onLayout} style={styles.middle}>
      {width < LEAST_PILL_WIDTH ? (
        <IconButton icon={icon} label={label} active={main} {...rest} />
      ) : (
        <PillButton
          compact
          kind={main ? 'main' : 'secondary'}
          icon={width >= LEAST_WIDTH_WITH_ICON && icon}
          label={label}
          style={styles.pill}
          {...rest}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({middle: {flex: 1}, pill: {paddingHorizontal: 10}});
