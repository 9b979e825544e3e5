import {useFocusEffect} from '@react-navigation/native';
import {BattleView} from '../components/battle/BattleView';
import {useBattle} from '../components/battle/useBattle';
import {Page} from '../components/Page';
import {Player, usePlayback} from '../hooks/usePlayback';
import {useStayAwake} from '../hooks/useStayAwake';
import {livePlayer} from '../services/live/livePlayer';
import {watchPlayer} from '../services/live/watchPlayer';

/** Takes over the playhead of the screen that opened it, which `source` names. */
export const BattleScreen = ({route: {params}}) => {
  const player = params.source === watchPlayer.source ? watchPlayer : livePlayer;
  useFocusEffect(player.hold);
  return (
    <Page tone="dark" wide>
      <Player value={player}>
        <Fight opening={params.battle} />
      </Player>
    </Page>
  );
};

const Fight = ({opening}) => {
  const playback = usePlayback();
  useStayAwake(playback);
  const battle = useBattle(opening, playback);
  return battle && <BattleView battle={battle} playback={playback} />;
};
