import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {advanceBattle} from '../../../../core/battle';
import {SECOND_MS} from '../../constants/time';
import {usePlayer} from '../../hooks/usePlayback';
import {playbackChanged} from '../../store/live';

/**
 * Keeps a battle in step with the playhead, through the frames that fast playback passes over too.
 * It goes back a screen when the battle ends, or when the session does, and is then null.
 */
export const useBattle = (opening, {timeline, frame}) => {
  const player = usePlayer();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [timelineId] = useState(timeline.id);
  const [{battle, t}, setLatest] = useState({battle: opening, t: frame?.t});
  const isInFrame = number => frame?.cars.some(car => car.number === number);
  const isGone = timeline.id !== timelineId || !battle.numbers.every(isInFrame);

  if (!isGone && frame.t !== t) {
    const passedOver = player.buffer().between(t + SECOND_MS, frame.t - SECOND_MS);
    setLatest({battle: [...passedOver, frame].reduce(advanceBattle, battle), t: frame.t});
  }

  const isOver = isGone || battle.end !== null;
  useEffect(() => {
    if (!isOver) return;
    dispatch(playbackChanged({source: player.source, battleEnd: battle.end}));
    navigation.goBack();
  }, [isOver, battle.end, player, dispatch, navigation]);

  return isGone ? null : battle;
};
