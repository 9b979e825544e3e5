const CLOCK_TEXT = /^(?:(?:(\d+):)?(\d+):)?(\d+)(?:\.(\d{1,3}))?$/;

const pad = (value, width = 2) => String(value).padStart(width, '0');

/** "1:33:15.607", "1:32.064" or "23.1" in whole milliseconds; null for anything else. */
export const parseDuration = text => {
  const match = CLOCK_TEXT.exec(text);
  if (!match) return null;
  // By index, as a feed has tens of thousands of these.
  const minutes = (match[1] ?? 0) * 60 + Number(match[2] ?? 0);
  const fraction = match[4] ? match[4] * 10 ** (3 - match[4].length) : 0;
  return (minutes * 60 + Number(match[3])) * 1000 + fraction;
};

/** "23.062", "1:32.064" or "1:33:15.607", rounded to `decimals` places. */
export const formatDuration = (ms, decimals = 3) => {
  const perSecond = 10 ** decimals;
  const units = Math.round(ms / (1000 / perSecond));
  const seconds = Math.floor(units / perSecond);
  const fraction = decimals ? `.${pad(units % perSecond, decimals)}` : '';
  if (seconds < 60) return `${seconds}${fraction}`;
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`;
  return `${head}:${pad(seconds % 60)}${fraction}`;
};

/** A signed difference: "+0.647", "−1.2", or "0.000" when it rounds to nothing. */
export const formatDelta = (ms, decimals = 3) => {
  const text = formatDuration(Math.abs(ms), decimals);
  if (Number(text) === 0) return text;
  return `${ms < 0 ? '−' : '+'}${text}`;
};

/** A running clock in whole seconds: "0:07", "17:59" or "1:02:19". */
export const formatClock = ms => {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return seconds < 60 ? `0:${pad(seconds)}` : formatDuration(seconds * 1000, 0);
};
