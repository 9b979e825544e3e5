import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {chooseBattle} from '../../../../core/battle';
import {usePlayer} from '../../hooks/usePlayback';
import {space} from '../../theme';
import {PillButton} from '../PillButton';

/** Offers the fight of the first `preferred` car that is in one, or else the one furthest up. */
export const BattleButton = ({frame, preferred}) => {
  const {t} = useTranslation();
  const {source} = usePlayer();
  const navigation = useNavigation();
  const battle = chooseBattle(frame, preferred);
  if (!battle) return null;
  const position = frame.cars.findIndex(car => car.number === battle.numbers[0]) + 1;

  return (
    <PillButton
      compact
      icon="bolt"
      label={t('battle.forPosition', {position})}
      onPress={() => navigation.navigate('Battle', {source, battle})}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', left: space.s, right: space.s, bottom: 0},
});
