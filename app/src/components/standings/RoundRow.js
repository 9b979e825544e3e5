import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {pointsOf} from '../../../../core/entrantSeason';
import {sessionIdOf} from '../../../../core/sessions';
import {eventName, sessionName} from '../../i18n/names';
import {colours, radii, space, usePalette} from '../../theme';
import {isPodium} from '../../utils/entrantSeason';
import {dotted, spoken} from '../../utils/phrases';
import {AppText} from '../AppText';
import {ColourBar} from '../ColourBar';
import {ColumnHeads} from '../ColumnHeads';
import {reasonText, statusName} from '../detail/results/resultText';
import {SpokenRow} from '../SpokenRow';

// The cells have a fixed width, and "DNF" must fit in one.
const MOST_GROWTH = 1.2;

const columnsOf = hasSprints =>
  [
    {field: 'qualifying', type: 'Q', head: 'entrant.qualifying'},
    hasSprints && {field: 'sprint', type: 'Sprint', head: 'entrant.sprint'},
    {field: 'race', type: 'Race', head: 'entrant.race'},
  ].filter(Boolean);

export const RoundHeads = ({hasSprints}) => {
  const {t} = useTranslation();
  const heads = [...columnsOf(hasSprints).map(({head}) => t(head)), t('result.points')];
  return (
    <View style={{backgroundColor: usePalette().page}}>
      <ColumnHeads
        columns={[[''], ...heads.map(text => [text, [styles.cell, styles.head]])]}
        style={styles.heads}
      />
    </View>
  );
};

/** One weekend of a driver or team, with a line for each car. It opens the race's results. */
export const RoundRow = memo(({round, event, kind, find, hasSprints}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const columns = columnsOf(hasSprints);
  const placeText = position => t('home.position', {position});
  const roundText = event.round && t('agenda.round', {round: event.round});
  const standing = [
    t('entrant.overall', {position: placeText(round.position)}),
    t('home.points', {count: round.points}),
  ];
  const nameOf = car =>
    kind === 'team' ? find.driver(car.driverId).shortName : find.team(car.teamId).name;
  const factsOf = car => [
    nameOf(car),
    ...columns
      .filter(({field}) => car[field])
      .map(
        ({field, type}) =>
          `${sessionName(type)} ${statusName(car[field]) ?? placeText(car[field].position)}`,
      ),
    car.race && reasonText(car.race),
    t('home.points', {count: pointsOf(car)}),
  ];
  const isAbsent = round.cars.length === 0;
  const isSprintOnly = round.cars.some(car => car.sprint) && !round.cars.some(car => car.race);
  const sessionId = sessionIdOf(event.id, isSprintOnly ? 'Sprint' : 'Race');

  return (
    <SpokenRow
      label={spoken(
        roundText,
        eventName(event),
        ...round.cars.flatMap(factsOf),
        isAbsent && t('entrant.absent'),
        ...standing,
      )}
      onPress={() => navigation.navigate('SessionDetail', {sessionId})}
      style={[styles.round, {borderColor: usePalette().border}]}
    >
      <View>
        <AppText variant="row">{eventName(event)}</AppText>
        <AppText variant="meta" colour="muted">
          {dotted(roundText, ...standing)}
        </AppText>
      </View>
      {isAbsent && (
        <AppText variant="value" colour="muted">
          {t('entrant.absent')}
        </AppText>
      )}
      {round.cars.map(car => (
        <View key={car.driverId}>
          <View style={styles.car}>
            <ColourBar colour={find.team(car.teamId).colour} style={styles.bar} />
            <AppText variant="value" style={styles.name}>
              {nameOf(car)}
            </AppText>
            {columns.map(({field}) => (
              <Place key={field} outing={car[field]} isGrandPrix={field === 'race'} />
            ))}
            <Cell variant="button" colour={pointsOf(car) > 0 ? 'text' : 'muted'}>
              {pointsOf(car)}
            </Cell>
          </View>
          {Boolean(car.race?.reason) && (
            <AppText variant="meta" colour="muted" style={styles.reason}>
              {reasonText(car.race)}
            </AppText>
          )}
        </View>
      ))}
    </SpokenRow>
  );
});

const Cell = ({style, ...rest}) => (
  <AppText tabular maxFontSizeMultiplier={MOST_GROWTH} style={[styles.cell, style]} {...rest} />
);

/** A place or status. A Grand Prix win stands on the accent, and another podium on its tint. */
const Place = ({outing, isGrandPrix}) => {
  const palette = usePalette();
  const text = outing?.position ?? outing?.status;
  if (!isGrandPrix || !isPodium(outing)) {
    return (
      <Cell variant={isGrandPrix ? 'row' : 'value'} colour={outing?.position ? 'text' : 'bad'}>
        {text}
      </Cell>
    );
  }
  const won = outing.position === 1;
  return (
    <Cell
      variant="row"
      colour={won ? colours.white : 'link'}
      style={[styles.podium, {backgroundColor: won ? colours.accent : palette.highlight}]}
    >
      {text}
    </Cell>
  );
};

const styles = StyleSheet.create({
  heads: {gap: 0, paddingLeft: space.gutter},
  head: {textTransform: 'none', letterSpacing: 0},
  round: {
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  car: {flexDirection: 'row', alignItems: 'center'},
  bar: {height: 20},
  name: {flex: 1, paddingLeft: space.s},
  reason: {paddingLeft: space.m + 1},
  cell: {width: 44, textAlign: 'center'},
  podium: {paddingVertical: 3, borderRadius: radii.row, overflow: 'hidden'},
});
