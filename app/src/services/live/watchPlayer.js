import {LONGEST_STEP_MS, secondOf} from './frameBuffer';
import {createPlayhead} from './playhead';
import {createRunner} from './runner';

// Enough to see the grid before the lights go out.
const LEAD_IN_MS = 3000;

let header = null;
let playhead = null;
let speed = 1;
let paused = false;

/** The part of a stored timeline worth watching: the feed begins up to an hour before the start. */
export const watchSpan = ({fromT, startT, toT}) => ({
  fromT: Math.min(toT, Math.max(fromT, secondOf(startT ?? fromT) - LEAD_IN_MS)),
  toT,
});

const runFrom = (t, rate) => playhead.runFrom(t, rate, watchSpan(header.timeline));
const isAtEnd = () => playhead.position() >= header.timeline.toT;

const step = () => {
  if (!playhead) return {};
  paused ||= isAtEnd();
  const shown = runFrom(playhead.onward(), paused ? 0 : speed);
  const isStuck = !isAtEnd() && playhead.starvedMs() > LONGEST_STEP_MS;
  return {...header, ...shown, status: isStuck ? 'reconnecting' : 'playing', speed, paused};
};

/** Out of sight, the playhead waits where it is. */
const connect = () => () => playhead && runFrom(playhead.position(), 0);

const runner = createRunner('watch', {step, connect});

const seek = t => {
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
    playhead = createPlayhead(header.timeline.id, runner.refresh);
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
    seek(isAtEnd() ? header.timeline.fromT : playhead.position());
  },

  setSpeed: value => {
    speed = value;
    runner.refresh();
  },

  close: () => {
    playhead = null;
    runner.clear();
  },
};
