import {memo, useCallback, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMomentText} from '../../../hooks/useMomentText';
import {usePlayer} from '../../../hooks/usePlayback';
import {space} from '../../../theme';
import {listedMoments} from '../../../utils/moments/news';
import {AppText} from '../../AppText';
import {Chip} from '../../Chip';
import {EmptyState} from '../../EmptyState';
import {SegmentedControl} from '../../SegmentedControl';
import {Sheet} from '../../Sheet';
import {keyOf, MomentRow} from './MomentRow';
import {Paged} from './Paged';
import {RaceControl} from './RaceControl';

/** Everything that has happened, and race control's own text. It opens on the `chosen` car's. */
export const MomentsSheet = memo(({visible, onClose, ...rest}) => {
  const {t} = useTranslation();
  return (
    <Sheet visible={visible} title={t('moments.title')} onClose={onClose}>
      <Lists {...rest} onClose={onClose} />
    </Sheet>
  );
});

const Lists = props => {
  const {t} = useTranslation();
  const [list, setList] = useState('moments');
  const options = [
    {value: 'moments', label: t('moments.title')},
    {value: 'control', label: t('live.raceControl')},
  ];
  return (
    <>
      <SegmentedControl
        label={t('moments.title')}
        options={options}
        value={list}
        onChange={setList}
      />
      {list === 'moments' ? (
        <Moments {...props} />
      ) : (
        <RaceControl messages={props.timeline.messages} />
      )}
    </>
  );
};

const Moments = ({timeline, favourites, chosen, onClose}) => {
  const {t} = useTranslation();
  const player = usePlayer();
  const textOf = useMomentText(timeline);
  const [number, setNumber] = useState(chosen);
  const onReplay = useCallback(
    moment => {
      onClose();
      player.replay(moment);
    },
    [player, onClose],
  );
  const first = [chosen, ...favourites.all];
  const rankOf = entry =>
    first.includes(entry.number) ? first.indexOf(entry.number) : first.length;
  const entries = [...timeline.roster].sort(
    (a, b) => rankOf(a) - rankOf(b) || (a.code < b.code ? -1 : 1),
  );
  const moments = listedMoments(timeline.moments, number);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip label={t('moments.all')} selected={number === null} onPress={() => setNumber(null)} />
        {entries.map(entry => (
          <Chip
            key={entry.number}
            label={entry.code}
            dot={entry.colour}
            selected={entry.number === number}
            onPress={() => setNumber(entry.number === number ? null : entry.number)}
          />
        ))}
      </ScrollView>
      {moments.length === 0 ? (
        <EmptyState icon="flag" title={t('moments.none')} />
      ) : (
        <AppText variant="meta" colour="muted" style={styles.hint}>
          {t('moments.replayHint')}
        </AppText>
      )}
      <Paged key={number} items={moments}>
        {moment => <MomentRow key={keyOf(moment)} {...{moment, textOf, onReplay}} />}
      </Paged>
    </>
  );
};

const styles = StyleSheet.create({
  chips: {gap: 6, paddingVertical: space.xs},
  hint: {paddingBottom: space.s},
});
