import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../../constants/time';
import {usePlayer} from '../../../hooks/usePlayback';
import {space} from '../../../theme';
import {IconButton} from '../../IconButton';
import {Sheet} from '../../Sheet';
import {ProjectedStandings} from '../tower/ProjectedStandings';

const REWIND_S = 15;

/** The row of controls at the foot. Children go in the middle, and a `race` adds the standings. */
export const PlaybackBar = ({paused, race, children}) => (
  <View style={styles.bar}>
    <PauseButton paused={paused} />
    <RewindButton />
    {children}
    {race && <StandingsButton />}
  </View>
);

export const PauseButton = memo(({paused}) => {
  const {t} = useTranslation();
  const player = usePlayer();
  return paused ? (
    <IconButton icon="play" label={t('live.play')} onPress={player.play} />
  ) : (
    <IconButton icon="pause" label={t('live.pause')} onPress={player.pause} />
  );
});

const RewindButton = memo(() => {
  const {t} = useTranslation();
  const player = usePlayer();
  return (
    <IconButton
      icon="rewind"
      label={t('live.rewind', {seconds: REWIND_S})}
      onPress={() => player.rewind(REWIND_S * SECOND_MS)}
    />
  );
});

const StandingsButton = memo(() => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="trophy" label={t('projection.title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('projection.title')} onClose={() => setOpen(false)}>
        <ProjectedStandings />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
