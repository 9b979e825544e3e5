import {store, watchStore} from '../../store';
import {playbackChanged} from '../../store/live';
import {selectTvDelayMs} from '../../store/settings';
import {liveJoined} from '../../store/watched';
import {steadyNow} from '../../utils/steadyNow';
import {trueNow} from '../clock';
import {createAiring} from './airing';
import {attendance, isHidden} from './attendance';
import {connectLive} from './connection';
import {LONGEST_STEP_MS} from './frameBuffer';
import {beginReplay} from './replay';
import {createRunner} from './runner';
import {JUMP_OVER_MS, statusAt, steer} from './steering';
import {delaysToMatchTv} from './tvMatch';

// The airing on screen, and the one on air. They differ while the fan's TV finishes the first.
let airing = null;
let onAir = null;
let offAir = false;
let connectedAt = 0;
// As `steer` has it.
let mode = 'joining';
// A moment being played again, with the `mode` to go back to.
let replay = null;

const nothing = status => ({status, frame: null, motion: null, battleEnd: null, missed: null});

const placeAt = t => airing.playhead.runFrom(t, 0, airing.span());

const leaveReplay = () => {
  if (!replay) return;
  mode = replay.mode === 'live' ? 'joining' : replay.mode;
  if (mode !== 'joining') placeAt(replay.backT());
  replay = null;
};

/** Takes everything off the screen if the fan has yet to agree to see this airing. */
const ifHidden = () => {
  const timeline = airing?.header()?.timeline;
  if (!timeline || !isHidden(timeline, airing.newest.kind)) return null;
  mode = 'joining';
  return {...nothing('hidden'), hiddenId: timeline.sessionId};
};

const beforeFirstPacket = () => {
  const isLate = steadyNow() - connectedAt > LONGEST_STEP_MS;
  return isLate ? {status: 'reconnecting', motion: null} : {motion: null};
};

const step = () => {
  const delayMs = selectTvDelayMs(store.getState());
  if (airing !== onAir && onAir.clock.isSet() && !airing?.isAheadOfTv(delayMs)) {
    airing = onAir;
    mode = 'joining';
    replay = null;
  }
  if (!airing?.clock.isSet()) return offAir ? nothing('idle') : (ifHidden() ?? beforeFirstPacket());
  if (replay && airing.playhead.position() >= Math.min(replay.toT, replay.backT())) leaveReplay();
  const {kind, speed, ended} = airing.newest;
  const isOver = (ended || offAir) && !airing.isAheadOfTv(delayMs);
  if (mode === 'joining' && isOver) return nothing('idle');

  const header = airing.header();
  const targetT = airing.clock.targetT(delayMs);
  if (!header) {
    airing.playhead.prepare(targetT, airing.newest.frame.t);
    return nothing(airing.silentMs() > airing.patienceMs ? 'reconnecting' : 'loading');
  }
  const hidden = ifHidden();
  if (hidden) return hidden;
  const span = airing.span();
  if (span.fromT - targetT > JUMP_OVER_MS) return nothing('early');
  if (span.fromT > targetT) return nothing('loading');

  const course = steer(airing, mode, targetT);
  mode = course.mode;
  const shown = airing.playhead.runFrom(course.t, course.rate, span);
  const status = statusAt(airing, shown.motion.t, offAir);
  if (status === 'idle') return nothing(status);
  return {
    ...header,
    ...shown,
    status,
    kind,
    speed,
    paused: mode === 'paused',
    behind: mode !== 'live',
    atEnd: shown.frame?.phase === 'final',
    replaying: replay?.moment ?? null,
    missed: attendance.note(airing, header.timeline, shown.frame),
  };
};

const hear = packet => {
  offAir = !packet;
  if (packet && !onAir?.isContinuedBy(packet)) onAir = createAiring(packet, runner.refresh);
  if (packet) onAir.hear(packet);
  runner.refresh();
};

const switchTo = next => {
  mode = next;
  replay = null;
  // Other screens follow a playhead that is behind, also while the player is not running.
  if (mode === 'joining') store.dispatch(playbackChanged({source: 'live', behind: false}));
  runner.refresh();
};

const connect = () => {
  connectedAt = steadyNow();
  offAir = false;
  airing?.wake();
  onAir?.wake();
  if (mode === 'live') mode = 'joining';

  let delayMs = selectTvDelayMs(store.getState());
  const stopWatching = watchStore(selectTvDelayMs, newDelayMs => {
    if (newDelayMs === delayMs) return;
    delayMs = newDelayMs;
    switchTo('joining');
  });
  const disconnect = connectLive(hear);
  return () => {
    stopWatching();
    disconnect();
    attendance.save();
    if (replay) livePlayer.endReplay();
  };
};

const runner = createRunner('live', {step, connect});

/** Plays what is on air, in step with the fan's TV unless they pause or go back. */
export const livePlayer = {
  source: 'live',
  buffer: () => airing.playhead.buffer,
  pause: () => switchTo('paused'),
  play: () => switchTo('behind'),
  backToLive: () => switchTo('joining'),
  delaysToMatchTv: () => delaysToMatchTv(airing),

  /** Keeps the player running for a screen on which the fan watches. Returns the way to let go. */
  hold: () => {
    const stops = [attendance.begin(), runner.hold()];
    return () => stops.forEach(stop => stop());
  },

  /** The same for a summary, which does not count as watching. */
  glance: runner.hold,

  /** The fan has agreed to see a session that is hidden. */
  join: sessionId => {
    store.dispatch(liveJoined({sessionId, at: trueNow()}));
    switchTo('joining');
  },

  rewind: ms => {
    placeAt(airing.playhead.position() - ms);
    switchTo(mode === 'paused' ? mode : 'behind');
  },

  /** Plays a moment again, and then returns to where the fan would have been. */
  replay: moment => {
    const left = replay ?? {mode, backT: airing.playhead.position};
    const rate = left.mode === 'paused' ? 0 : airing.newest.speed;
    replay = {...beginReplay(moment, left.backT(), rate), mode: left.mode};
    mode = 'behind';
    placeAt(replay.fromT);
    runner.refresh();
  },

  endReplay: () => {
    leaveReplay();
    switchTo(mode);
  },

  dismissMissed: () => {
    attendance.forgetMissed();
    runner.refresh();
  },
};
