import {highlightsOf} from '../../../../core/highlights';
import {placeReached} from '../../store/watched';
import {LONGEST_STEP_MS} from './frameBuffer';
import {createPlayhead} from './playhead';
import {createProgress} from './progress';
import {beginReplay} from './replay';
import {createRunner} from './runner';
import {openingT, playableSpan, shownSpan} from './watchSpan';

const RESERVE_MS = 15_000;
// A running session's timeline is fetched now and then, so its end is never quite the present.
const CAUGHT_UP_MS = 30_000;

const progress = createProgress(placeReached);
// `{timeline, track}`, whole, and whether the session is still adding to it.
let header = null;
let growing = false;
let playhead = null;
let upcoming = null;
let furthestT = -Infinity;
let speed = 1;
let paused = false;
// A moment being played again, and the clips that the playhead keeps to during the highlights.
let replay = null;
let highlights = null;

const span = () => playableSpan(header.timeline);
const runFrom = (t, rate) => playhead.runFrom(t, rate, span());
const isEnd = t => !growing && t >= header.timeline.toT;
const playheadFor = id => createPlayhead(id, runner.refresh, RESERVE_MS);

const leaveReplay = () => {
  runFrom(replay.backT(), 0);
  paused = replay.rate === 0;
  replay = null;
};

/** Moves on to the next clip between two. After the last comes the end, with the final order. */
const keepToHighlights = () => {
  const t = playhead.position();
  const clip = highlights.find(({toT}) => t < Math.min(toT, span().toT));
  if (!clip) highlights = null;
  if (!clip || t < clip.fromT) runFrom(clip?.fromT ?? Infinity, 0);
};

const step = () => {
  if (!playhead) return {};
  if (replay && playhead.position() >= Math.min(replay.toT, span().toT)) leaveReplay();
  if (highlights && !replay) keepToHighlights();
  paused ||= isEnd(playhead.position());
  const rate = replay ? 1 : speed;
  const {frame, motion} = runFrom(playhead.onward(), paused ? 0 : rate);
  const leftMs = span().toT - motion.t;
  furthestT = Math.max(furthestT, motion.t);
  if (frame && !replay && !highlights) progress.note(header.timeline, frame, isEnd(frame.t));

  return {
    ...header,
    frame,
    motion,
    status: leftMs > 0 && playhead.starvedMs() > LONGEST_STEP_MS ? 'reconnecting' : 'playing',
    speed,
    paused,
    atEnd: Boolean(frame) && (isEnd(frame.t) || frame.phase === 'final'),
    caughtUp: growing && leftMs < CAUGHT_UP_MS,
    replaying: replay?.moment ?? null,
    inHighlights: highlights !== null,
    span: shownSpan(header.timeline, furthestT),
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

/** Plays on from `t` as the TV would: at its speed, and leaving nothing out. */
const playFrom = (t, clips = null) => {
  [speed, paused, highlights] = [1, false, clips];
  seek(t);
};

const hasMoment = (kind, part) => moment => moment.kind === kind && moment.part === part;

/** Plays a stored session, or one that is still being stored. */
export const watchPlayer = {
  source: 'watch',
  hold: runner.hold,
  buffer: () => playhead.buffer,
  seek,
  playFrom,
  rewind: ms => seek(playhead.position() - ms),
  skip: ms => seek(playhead.position() + ms),
  playFromStart: () => playFrom(header.timeline.startT ?? -Infinity),

  /** A part of qualifying that has not begun leaves the playhead where it is. */
  playPart: part => {
    const begun = header.timeline.moments.find(hasMoment('partStart', part));
    if (begun) playFrom(begun.t);
    else if (part === 1) watchPlayer.playFromStart();
  },

  playHighlights: favourites => {
    const clips = highlightsOf(header.timeline.moments, favourites);
    playFrom(-Infinity, clips.length > 0 ? clips : null);
  },

  stopHighlights: () => {
    highlights = null;
    runner.refresh();
  },

  /** Sends for a session's first frames while its timeline loads, if `known` says where they are. */
  prepare: (sessionId, known) => {
    const t = openingT(sessionId, known);
    upcoming = {sessionId, playhead: playheadFor(sessionId)};
    if (t !== null) upcoming.playhead.prepare(t, Infinity);
  },

  /** Starts on a `{timeline, track}` from `loadTimeline`, or goes on with a newer copy of it. */
  open: (loaded, isGrowing) => {
    const {id, fromT} = loaded.timeline;
    const isOpen = playhead && header.timeline.id === id;
    [header, growing] = [loaded, isGrowing];
    if (isOpen) return;
    playhead = upcoming?.sessionId === id ? upcoming.playhead : playheadFor(id);
    [upcoming, furthestT] = [null, -Infinity];
    playFrom(openingT(id, loaded.timeline) ?? fromT);
  },

  pause: () => {
    paused = true;
    runner.refresh();
  },

  play: () => {
    paused = false;
    if (isEnd(playhead.position())) seek(-Infinity);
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
