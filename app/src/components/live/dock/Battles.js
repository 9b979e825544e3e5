import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {isRacingAllowed, listBattles} from '../../../../../core/battle';
import {usePlayer} from '../../../hooks/usePlayback';
import {useWords} from '../../../hooks/useWords';
import {fonts, space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {raceGapText} from '../../../utils/tower/text';
import {TowerText} from '../tower/TowerText';
import {Dock, Tile} from './Dock';
import {Penalties} from './Penalties';

/**
 * Every fight on the track, best first, after any penalties. A tap opens it in Battle.
 * Then come the `fights` that are forecast, where a tap chooses the chasing car.
 */
export const Battles = ({frame, rows, fights, favourites, strip, onChoose}) => {
  const t = useWords();
  const battles = listBattles(frame, favourites.all);
  const penalised = rows.filter(row => row.penalty);
  return (
    <Dock
      title={t('battle.title')}
      note={battles.length || ''}
      empty={t(
        frame.phase === 'running' && isRacingAllowed(frame) ? 'battle.none' : 'battle.neutral',
      )}
      strip={strip}
      lead={penalised.length > 0 && <Penalties rows={penalised} {...{strip, t}} />}
    >
      {battles.map(battle => (
        <Fight
          key={battle.numbers[0]}
          cars={rows.filter(row => battle.numbers.includes(row.number))}
          ours={favourites.all.includes(battle.focus)}
          {...{battle, strip, t}}
        />
      ))}
      {fights.map(fight => (
        <FightToCome
          key={`to come ${fight.numbers[0]}`}
          cars={rows.filter(row => fight.numbers.includes(row.number))}
          {...{fight, strip, onChoose, t}}
        />
      ))}
    </Dock>
  );
};

/** The fight that a tower `row` is in, if any. */
export const OwnBattle = ({frame, row, rows, t}) => {
  const battle = listBattles(frame, [row.number]).find(({focus}) => focus === row.number);
  if (!battle) return null;
  const cars = rows.filter(({number}) => battle.numbers.includes(number));
  return <Fight ours {...{battle, cars, t}} />;
};

const closestOf = cars => Math.min(...cars.slice(1).map(car => car.gapToAheadMs));
const looksOf = ({battle, cars, ours, strip}) =>
  [
    battle.numbers,
    battle.focus,
    cars[0].position,
    cars[0].code,
    closestOf(cars),
    ours,
    strip,
  ].join();

const Fight = memo(
  ({battle, cars, ours, strip, t}) => {
    const {source} = usePlayer();
    const navigation = useNavigation();
    const title = t('battle.forPosition', {position: cars[0].position});
    const gap = raceGapText(closestOf(cars));
    return (
      <Tile
        label={spoken(title, ...cars.map(car => car.name), gap)}
        onPress={() => navigation.navigate('Battle', {source, battle})}
        {...{ours, strip}}
      >
        <Contest title={title} figure={gap} cars={cars} />
      </Tile>
    );
  },
  (before, now) => before.t === now.t && looksOf(before) === looksOf(now),
);

const FightToCome = memo(
  ({fight: {numbers, position, lap}, cars, strip, onChoose, t}) => {
    const title = t('battle.forPosition', {position});
    return (
      <Tile
        forecast
        strip={strip}
        label={spoken(
          t('forecast.title'),
          title,
          ...cars.map(car => car.name),
          t('forecast.catches', {lap}),
        )}
        onPress={() => onChoose(numbers[0])}
      >
        <Contest
          title={t('home.position', {position})}
          figure={t('forecast.onLap', {lap})}
          cars={cars}
        />
      </Tile>
    );
  },
  (before, now) => ['fight', 'strip', 't'].every(name => before[name] === now[name]),
);

const Contest = ({title, figure, cars}) => (
  <>
    <View style={styles.line}>
      <TowerText colour="muted">{title}</TowerText>
      <TowerText colour="link">{figure}</TowerText>
    </View>
    <View style={styles.cars}>
      {cars.map(({number, code, colour}) => (
        <TowerText key={number} style={[styles.code, {borderColor: colour}]}>
          {code}
        </TowerText>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', justifyContent: 'space-between', gap: space.s},
  cars: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 5},
  code: {...fonts.heavy, paddingLeft: 3, borderLeftWidth: 3},
});
