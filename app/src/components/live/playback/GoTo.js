import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isQualifying, isRace} from '../../../../../core/sessions';
import {SECOND_MS} from '../../../constants/time';
import {useFavouriteCars} from '../../../hooks/useFavouriteCars';
import {usePlayback} from '../../../hooks/usePlayback';
import {i18n} from '../../../i18n';
import {watchPlayer} from '../../../services/live/watchPlayer';
import {space} from '../../../theme';
import {PillButton} from '../../PillButton';
import {SegmentedControl} from '../../SegmentedControl';
import {LapPicker} from './LapPicker';

const PARTS = [1, 2, 3];
// The lap counter ticks a moment after the leader has crossed the line.
const INTO_LAP_MS = 2 * SECOND_MS;

export const startName = type => i18n.t(isRace(type) ? 'watch.lightsOut' : 'watch.greenLight');

/** The places in a session that Watch can jump to. `onDone` is called once it has. */
export const GoTo = ({onMatch, onDone}) => {
  const {t} = useTranslation();
  const {timeline, frame} = usePlayback();
  const {all: favourites} = useFavouriteCars(timeline.roster);
  const {type} = timeline;
  const go = jump => where => {
    jump(where);
    onDone();
  };

  return (
    <View style={styles.choices}>
      <View style={styles.buttons}>
        <PillButton
          compact
          icon="flag"
          label={startName(type)}
          onPress={go(watchPlayer.playFromStart)}
        />
        <PillButton
          compact
          kind="secondary"
          icon="bolt"
          label={t('watch.highlights')}
          onPress={go(() => watchPlayer.playHighlights(favourites))}
        />
        <PillButton compact kind="secondary" icon="tv" label={t('watch.match')} onPress={onMatch} />
      </View>
      {isRace(type) && (
        <LapPicker
          title={t('detail.laps')}
          onPick={go(startT => watchPlayer.playFrom(startT + INTO_LAP_MS))}
        />
      )}
      {isQualifying(type) && (
        <SegmentedControl
          label={t('watch.goTo')}
          options={PARTS.map(value => ({value, label: type + value}))}
          value={frame?.part}
          onChange={go(watchPlayer.playPart)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  choices: {gap: space.gutter},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
});
