import {StyleSheet, View} from 'react-native';
import {SESSION_TYPES} from '../../../../core/sessions';
import {sessionName} from '../../i18n/names';
import {space} from '../../theme';
import {Chip} from '../Chip';

/** A choice of session types. `onChange` gets them in a weekend's order. */
export const SessionTypeChips = ({label, types, onChange}) => {
  const flip = type =>
    onChange(SESSION_TYPES.filter(each => types.includes(each) !== (each === type)));
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {SESSION_TYPES.map(type => (
        <Chip
          key={type}
          label={sessionName(type)}
          selected={types.includes(type)}
          onPress={() => flip(type)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s},
});
