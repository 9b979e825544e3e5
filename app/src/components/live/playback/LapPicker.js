import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useLapStarts} from '../../../hooks/useLaps';
import {usePlayback} from '../../../hooks/usePlayback';
import {useSession} from '../../../hooks/useSession';
import {useSize} from '../../../hooks/useSize';
import {colours, radii, space, TOUCH_SIZE, usePalette} from '../../../theme';
import {AppText} from '../../AppText';
import {QueryView} from '../../QueryView';
import {Touchable} from '../../Touchable';

// Monaco's, for a feed that does not give the distance.
const MOST_LAPS = 78;
const GAP = 3;

/** The width at which a whole number of laps fills a row. */
const cellWidthIn = width => {
  const columns = Math.floor((width + GAP) / (TOUCH_SIZE + GAP));
  return Math.floor((width + GAP) / columns) - GAP;
};

/**
 * Every lap that the race is meant to have, so that one cut short is not given away. `onPick` gets
 * `(t, lap)` of the leader beginning that lap or, if it was never reached, the last one that was.
 */
export const LapPicker = ({title, onPick}) => {
  const {timeline, frame} = usePlayback();
  const {session} = useSession(timeline.sessionId);
  const query = useLapStarts(session ?? {id: timeline.sessionId, recorded: true});
  const [size, onLayout] = useSize();
  const width = size ? cellWidthIn(size.width) : TOUCH_SIZE;
  const laps = Array.from({length: frame?.totalLaps ?? MOST_LAPS}, (_, index) => index + 1);
  const pick = lap => {
    const first = {lap: 1, t: timeline.startT ?? -Infinity};
    const start = query.data.findLast(each => each.lap <= lap) ?? first;
    onPick(start.t, start.lap);
  };

  return (
    <View onLayout={onLayout} style={styles.picker}>
      <AppText variant="row">{title}</AppText>
      <QueryView query={query} ageless>
        {() => (
          <View style={styles.grid}>
            {laps.map(lap => (
              <LapButton
                key={lap}
                lap={lap}
                width={width}
                current={lap === frame?.lap}
                onPick={pick}
              />
            ))}
          </View>
        )}
      </QueryView>
    </View>
  );
};

const LapButton = ({lap, width, current, onPick}) => {
  const {t} = useTranslation();
  const {control} = usePalette();
  return (
    <Touchable
      aria-label={t('live.lapNumber', {lap})}
      aria-current={current}
      onPress={() => onPick(lap)}
      style={[styles.lap, {width, backgroundColor: current ? colours.accent : control}]}
    >
      <AppText variant="row" tabular>
        {lap}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  picker: {gap: space.s},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  lap: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile},
});
