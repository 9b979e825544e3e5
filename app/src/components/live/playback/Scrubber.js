import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatClock} from '../../../../../core/times';
import {SECOND_MS} from '../../../constants/time';
import {watchPlayer} from '../../../services/live/watchPlayer';
import {selectPlayback} from '../../../store/live';
import {colours, space} from '../../../theme';
import {TowerText} from '../tower/TowerText';
import {useSliding, ValueSlider} from './ValueSlider';

// A slider's thumb travels between points this far from its ends.
const THUMB_INSET = 12;

const NO_SPAN = {fromT: 0, toT: 0, flags: []};

const selectSpan = state => selectPlayback(state, watchPlayer.source).span;

/** The playhead's own second, which after a jump is there before its frame is. */
const selectSecond = state =>
  Math.floor((selectPlayback(state, watchPlayer.source).motion?.t ?? 0) / SECOND_MS);

/** The place in a stored session, over marks for its flags. */
export const Scrubber = memo(() => {
  const {t} = useTranslation();
  const {fromT, toT, flags, blind} = useSelector(selectSpan) ?? NO_SPAN;
  const elapsedS = Math.max(0, useSelector(selectSecond) - fromT / SECOND_MS);
  const seek = seconds => watchPlayer.seek(fromT + Math.round(seconds) * SECOND_MS);
  const [shownS, sliding] = useSliding(elapsedS, seek);
  const elapsed = formatClock(shownS * SECOND_MS);

  return (
    <View style={styles.scrubber}>
      <FlagMarks flags={flags} fromT={fromT} toT={toT} />
      <ValueSlider
        label={t('watch.position')}
        text={elapsed}
        value={shownS}
        most={Math.max(1, Math.floor((toT - fromT) / SECOND_MS))}
        style={styles.slider}
        {...sliding}
      />
      <View aria-hidden style={styles.times}>
        <TowerText>{elapsed}</TowerText>
        <TowerText colour="muted">
          {blind ? t('watch.lengthHidden') : formatClock(toT - fromT)}
        </TowerText>
      </View>
    </View>
  );
});

const FlagMarks = memo(({flags, fromT, toT}) => {
  const percent = ms => `${(100 * ms) / (toT - fromT)}%`;
  const marks = flags
    .map(({flag, from, to}) => ({flag, from: Math.max(from, fromT), to: Math.min(to ?? toT, toT)}))
    .filter(({flag, from, to}) => flag !== 'green' && to > from);

  return (
    <View style={styles.marks}>
      {marks.map(({flag, from, to}) => (
        <View
          key={from}
          testID={`mark-${flag}`}
          style={[
            styles.mark,
            flag === 'yellow' && styles.slight,
            {
              left: percent(from - fromT),
              width: percent(to - from),
              backgroundColor: colours.flags[flag],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  scrubber: {flex: 1},
  // Raised, to leave room for the times within the row.
  slider: {marginTop: -6, marginBottom: 6},
  marks: {position: 'absolute', top: 1, height: 8, left: THUMB_INSET, right: THUMB_INSET},
  mark: {position: 'absolute', bottom: 0, height: 8, minWidth: 2, borderRadius: 1},
  slight: {height: 4},
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -2,
    paddingHorizontal: space.xs,
    pointerEvents: 'none',
  },
});
