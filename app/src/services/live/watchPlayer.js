import {placeReached} from '../../store/watched';
import {trueNow} from '../clock';
import {currentHorizon} from '../horizon';
import {LONGEST_STEP_MS, secondOf} from './frameBuffer';
import {createPlayhead} from './playhead';
import {createProgress} from './progress';
import {beginReplay} from './replay';
import {createRunner} from './runner';

// Enough to see the grid before the lights go out.
const LEAD_IN_MS = 3000;
const RESERVE_MS = 15_000;

const progress = createProgress(placeReached);
let header = null;
let playhead = null;
let speed = 1;
let paused = false;
let replay = null;

/** The part worth watching: the feed begins up to an hour early, and the TV may be short of its end. */
const span = () => {
  const {fromT, startT, toT} = header.timeline;
  const {delayMs} = currentHorizon();
  const endT = delayMs > 0 ? Math.min(toT, secondOf(trueNow() - delayMs)) : toT;
  return {
    fromT: Math.min(endT, Math.max(fromT, secondOf(startT ?? fromT) - LEAD_IN_MS)),
    toT: endT,
  };
};

const runFrom = (t, rate) => playhead.runFrom(t, rate, span());
const isAtEnd = () => playhead.position() >= header.timeline.toT;

const leaveReplay = () => {
  runFrom(replay.backT(), 0);
  paused = replay.rate === 0;
  replay = null;
};

const step = () => {
  if (!playhead) return {};
  if (replay && playhead.position() >= Math.min(replay.toT, span().toT)) leaveReplay();
  paused ||= isAtEnd();
  const shown = runFrom(playhead.onward(), paused ? 0 : replay ? 1 : speed);
  const isStuck = playhead.position() < span().toT && playhead.starvedMs() > LONGEST_STEP_MS;
  const isLastFrame = shown.frame?.t === header.timeline.toT;
  if (shown.frame && !replay) progress.note(header.timeline, shown.frame, isLastFrame);
  return {
    ...header,
    ...shown,
    status: isStuck ? 'reconnecting' : 'playing',
    speed,
    paused,
    atEnd: isLastFrame || shown.frame?.phase === 'final',
    replaying: replay?.moment ?? null,
    span: {...span(), flags: header.timeline.flags},
  };
};

/** Out of sight, the playhead waits where it is. */
const connect = () => () => {
  if (!playhead) return;
  runFrom(playhead.position(), 0);
  progress.save();
};

const runner = createRunner('watch', {step, connect});

const seek = t => {
  replay = null;
  runFrom(t, 0);
  runner.refresh();
};

/** Plays a stored session. */
export const watchPlayer = {
  source: 'watch',
  hold: runner.hold,
  buffer: () => playhead.buffer,
  seek,
  rewind: ms => seek(playhead.position() - ms),

  /** Starts on a `{timeline, track}` from `loadTimeline`, or goes on with a newer copy of it. */
  open: loaded => {
    const isOpen = playhead && header.timeline.id === loaded.timeline.id;
    header = loaded;
    if (isOpen) return;
    playhead = createPlayhead(header.timeline.id, runner.refresh, RESERVE_MS);
    speed = 1;
    paused = false;
    seek(header.timeline.fromT);
  },

  pause: () => {
    paused = true;
    runner.refresh();
  },

  play: () => {
    paused = false;
    if (isAtEnd()) seek(header.timeline.fromT);
    else runner.refresh();
  },

  /** Plays a moment again, and then returns to where the fan would have been. */
  replay: moment => {
    const {backT = playhead.position, rate = paused ? 0 : speed} = replay ?? {};
    replay = beginReplay(moment, backT(), rate);
    paused = false;
    runFrom(replay.fromT, 0);
    runner.refresh();
  },

  endReplay: () => {
    if (replay) leaveReplay();
    runner.refresh();
  },

  setSpeed: value => {
    speed = value;
    runner.refresh();
  },

  close: () => {
    progress.save();
    playhead = null;
    runner.clear();
  },
};
