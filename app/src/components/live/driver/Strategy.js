import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {usePits} from '../../../hooks/usePits';
import {stopTimeText} from '../../../utils/moments/text';
import {dotted, spoken} from '../../../utils/phrases';
import {compoundName, StintBar} from '../../detail/pits/StintBar';
import {TowerText} from '../tower/TowerText';

/** A driver's stints so far and, in a race, each stop. */
export const Strategy = memo(({session, driverId, race}) => {
  const {t} = useTranslation();
  const pits = usePits(session);
  const [stints, stops] = [pits.stints, pits.stops].map(({data = []}) =>
    data.filter(each => each.driverId === driverId),
  );
  if (stints.length === 0) return null;
  const names = stints.map(({compound, fromLap, toLap}) =>
    t('pits.stint', {compound: compoundName(compound, t), from: fromLap, to: toLap}),
  );

  return (
    <View style={styles.strategy}>
      <View accessible role="img" aria-label={spoken(...names)}>
        <StintBar stints={stints} lastLap={stints.at(-1).toLap} />
      </View>
      {race &&
        stops.map(({lap, durationMs, stationaryMs}) => (
          <TowerText key={lap} variant="small" colour="muted">
            {dotted(
              t('live.lapNumber', {lap}),
              stopTimeText({pitLaneMs: durationMs, stationaryMs}, t),
            )}
          </TowerText>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({strategy: {gap: 2}});
