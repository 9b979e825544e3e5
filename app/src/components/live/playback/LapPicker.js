import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useLapStarts} from '../../../hooks/useLaps';
import {usePlayback} from '../../../hooks/usePlayback';
import {useSession} from '../../../hooks/useSession';
import {colours, radii, space, usePalette} from '../../../theme';
import {AppText} from '../../AppText';
import {QueryView} from '../../QueryView';
import {Touchable} from '../../Touchable';

// Monaco's, for a feed that does not give the distance.
const MOST_LAPS = 78;

/**
 * Every lap that the race is meant to have, so that one cut short is not given away. `onPick` gets
 * `(t, lap)` of the leader beginning that lap or, if it was never reached, the last one that was.
 */
export const LapPicker = ({title, onPick}) => {
  const {timeline, frame} = usePlayback();
  const {session} = useSession(timeline.sessionId);
  const query = useLapStarts(session ?? {id: timeline.sessionId, recorded: true});
  const laps = Array.from({length: frame?.totalLaps ?? MOST_LAPS}, (_, index) => index + 1);
  const pick = lap => {
    const first = {lap: 1, t: timeline.startT ?? -Infinity};
    const start = query.data.findLast(each => each.lap <= lap) ?? first;
    onPick(start.t, start.lap);
  };

  return (
    <View style={styles.picker}>
      <AppText variant="row">{title}</AppText>
      <QueryView query={query} ageless>
        {() => (
          <View style={styles.grid}>
            {laps.map(lap => (
              <LapButton key={lap} lap={lap} current={lap === frame?.lap} onPick={pick} />
            ))}
          </View>
        )}
      </QueryView>
    </View>
  );
};

const LapButton = ({lap, current, onPick}) => {
  const {t} = useTranslation();
  const {control} = usePalette();
  return (
    <Touchable
      aria-label={t('live.lapNumber', {lap})}
      aria-current={current}
      onPress={() => onPick(lap)}
      style={[styles.lap, {backgroundColor: current ? colours.accent : control}]}
    >
      <AppText variant="row" tabular>
        {lap}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  picker: {gap: space.s},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  lap: {width: 47, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile},
});
