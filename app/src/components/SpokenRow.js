import {Pressable, StyleSheet, View} from 'react-native';
import {tint, usePalette} from '../theme';

/**
 * A table's row that a screen reader says as one `label`. With `onPress` a button lies over the
 * cells, and not around them, because a button's name must repeat any text that it holds.
 */
export const SpokenRow = ({label, onPress, ...cells}) => {
  const {page} = usePalette();
  if (!onPress) return <View accessible role="group" aria-label={label} {...cells} />;
  return (
    <View>
      <View aria-hidden {...cells} />
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({pressed}) => [
          StyleSheet.absoluteFill,
          pressed && {backgroundColor: tint(page, 0.3)},
        ]}
      />
    </View>
  );
};
