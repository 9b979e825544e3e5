import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {space} from '../../theme';
import {spoken} from '../../utils/phrases';
import {tyreText} from '../../utils/tower/text';
import {TyreCell} from '../live/tower/TowerCells';
import {TowerText} from '../live/tower/TowerText';

/** The cars in the fight, as tower rows in running order. */
export const BattleCars = ({rows}) => (
  <View style={styles.cars}>
    {rows.map(({number, position, code, name, colour, compound, tyreAge}) => (
      <Car key={number} {...{position, code, name, colour, compound, tyreAge}} />
    ))}
  </View>
);

const Car = memo(({position, code, name, colour, ...tyre}) => {
  const {t} = useTranslation();
  const place = t('home.position', {position});
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(place, name, tyreText(tyre, t))}
      style={[styles.car, {borderColor: colour}]}
    >
      <TowerText variant="section">{code}</TowerText>
      <View style={styles.facts}>
        <TowerText colour="muted">{place}</TowerText>
        <TyreCell compound={tyre.compound} age={tyre.tyreAge} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cars: {flexDirection: 'row', gap: space.s},
  car: {flex: 1, paddingTop: space.xs, borderTopWidth: 4},
  facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
});
