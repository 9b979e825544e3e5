import {setTimeout as sleep} from 'node:timers/promises';

// A backlog is stored in parts of this many frames.
const FRAMES_PER_PART = 1200;
// A session on air does not wait for a save that is stuck, as on a full disk, until it holds these.
const MOST_FRAMES_HELD = 4 * 3600;
// More new frames than this between two pauses mean that we are still catching up.
const BACKLOG_FRAMES = 60;
// With more than this unstored, a phone that saw the newest frame would miss those before it.
const MOST_FRAMES_AHEAD = 3;
// But an import may hold the database for much longer than phones can wait.
const LONGEST_WAIT_MS = 500;
const AFTERMATH_SAVE_MS = 5000;

/** Decides when a live session's frames go on air and when they are stored. */
export const createPublisher = ({
  run,
  saver,
  broadcaster,
  isInvented,
  wasFinal,
  onState,
  notify,
}) => {
  const unsaved = [];
  let newest = null;
  let freshCount = 0;
  let saving = null;
  let savedAt = 0;
  let state = 'waiting';

  const collect = () => {
    const real = run.takeFrames().filter(frame => !isInvented(frame.t));
    unsaved.push(...real);
    freshCount += real.length;
    newest = real.at(-1) ?? newest;
    if (real.length > 0) broadcaster.offer(real);
  };

  const save = async () => {
    await saving;
    savedAt = performance.now();
    await saver.save(unsaved.splice(0));
  };

  // A failed save stays in `saving`, and is thrown at whoever waits for it next.
  let failed = false;
  const saveBehind = () => {
    if (saving) return failed ? saving : undefined;
    saving = save().then(() => (saving = null));
    saving.catch(() => (failed = true));
  };

  // A recorder that starts early is first told about the session before, which is not live.
  const wasOverAlready = () => run.isFinal() && !run.latestFrames().before;
  const isWorthPublishing = () => !wasOverAlready() && (newest || run.records.isCancelled());
  const isOver = () => run.isFinal() || run.records.isCancelled();

  const end = async () => {
    await save();
    const isNews = state === 'on air' || !wasFinal;
    if (newest && isNews) await broadcaster.sendLast(saver.timeline(), newest);
    onState((state = 'ended'));
    notify(run.isFinal() ? 'finished' : 'ended without a result');
  };

  const air = async count => {
    if (!saver.timeline()) await save();
    else if (count > MOST_FRAMES_AHEAD && !saving) {
      saveBehind();
      await Promise.race([saving, sleep(LONGEST_WAIT_MS)]);
    }
    await broadcaster.sendWaiting(saver.timeline());
    if (state !== 'on air') notify('on air');
    onState((state = 'on air'));
    if (unsaved.length > 0) await saveBehind();
  };

  return {
    /** After each message. */
    keepUp: async () => {
      collect();
      const most = saving && state === 'on air' ? MOST_FRAMES_HELD : FRAMES_PER_PART;
      if (unsaved.length >= most) await save();
    },

    /** While the feed has nothing more for us. */
    publish: async () => {
      collect();
      const count = freshCount;
      freshCount = 0;
      if (!isWorthPublishing()) return onState('waiting');
      if (!isOver()) await (count > BACKLOG_FRAMES ? save() : air(count));
      else if (state !== 'ended') await end();
      else if (performance.now() - savedAt > AFTERMATH_SAVE_MS) await save();
    },

    /** Waits for a save that is under way. */
    settle: () => saving,

    /** A feed that merely breaks off gets no last packet, so phones wait for it to come back. */
    close: async ({superseded}) => {
      collect();
      if (!isWorthPublishing()) return;
      if (state !== 'ended' && (isOver() || superseded)) return end();
      await save();
      if (state !== 'ended') notify('stored as far as the feed went');
    },
  };
};
