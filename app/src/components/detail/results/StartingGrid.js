import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {palettes, radii, space} from '../../../theme';
import {startingOrder} from '../../../utils/classification';
import {spoken} from '../../../utils/phrases';
import {AppText} from '../../AppText';
import {ColourBar} from '../../ColourBar';
import {EntrantName} from '../../EntrantRow';
import {SpokenRow} from '../../SpokenRow';
import {useSessionScope} from '../SessionScope';

const STAGGER = 18;

/** The cars as they lined up, two by two with pole ahead, and then those from the pit lane. */
export const StartingGrid = ({results}) => {
  const {t} = useTranslation();
  const {grid, pitLane} = startingOrder(results);
  return (
    <>
      <Slots results={grid} />
      {pitLane.length > 0 && (
        <>
          <AppText role="heading" aria-level={2} variant="caps" colour="muted" style={styles.head}>
            {t('grid.pitLane')}
          </AppText>
          <Slots results={pitLane} />
        </>
      )}
    </>
  );
};

const Slots = ({results}) => (
  <View style={styles.grid}>
    {results.map(result => (
      <Slot key={result.driverId} result={result} />
    ))}
  </View>
);

const penaltyText = (gridPenalty, t) =>
  gridPenalty === 'back' ? t('grid.back') : t('grid.penalty', {places: gridPenalty});

const Slot = ({result: {driverId, gridPosition, qualifyingPosition, gridPenalty}}) => {
  const {t} = useTranslation();
  const entrant = useSessionScope().entrantOf(driverId);
  const moved = qualifyingPosition && qualifyingPosition !== gridPosition;
  const qualified = moved && t('grid.qualified', {position: qualifyingPosition});
  const penalty = gridPenalty && penaltyText(gridPenalty, t);
  const place = gridPosition ? t('home.position', {position: gridPosition}) : t('grid.pitLane');

  return (
    <View style={[styles.half, gridPosition % 2 === 0 && gridPosition > 0 && styles.behind]}>
      <SpokenRow
        label={spoken(place, entrant.name, entrant.teamName, qualified, penalty)}
        style={[styles.slot, entrant.favourite && styles.favourite]}
      >
        {gridPosition && (
          <AppText variant="section" tabular>
            {gridPosition}
          </AppText>
        )}
        <ColourBar colour={entrant.colour} />
        <EntrantName
          entrant={{...entrant, name: entrant.code}}
          detail={qualified || entrant.teamName}
        >
          {Boolean(penalty) && (
            <AppText variant="meta" colour="warning">
              {penalty}
            </AppText>
          )}
        </EntrantName>
      </SpokenRow>
    </View>
  );
};

const styles = StyleSheet.create({
  head: {marginHorizontal: space.gutter},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: STAGGER + space.s,
  },
  half: {width: '50%', padding: space.xs},
  behind: {top: STAGGER},
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.s,
    borderRadius: radii.tile,
    backgroundColor: palettes.dark.surface,
  },
  favourite: {backgroundColor: palettes.dark.highlight},
});
