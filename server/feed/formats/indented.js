import {LIMITS} from '../../limits.js';

const WHOLE_RECORD = /^(\{\s*"|\[['"])/;

/**
 * undercut-f1 writes its snapshot as indented JSON. Returns `join(line)`, which gives such an object
 * as one line once it closes, and any other line as it is. One that never closes is given unjoined.
 */
export const createIndentJoiner = () => {
  let held = [];
  let length = 0;
  let depth = 0;

  const release = () => {
    const lines = held;
    [held, length, depth] = [[], 0, 0];
    return lines;
  };

  return line => {
    if (depth === 0 && line !== '{') return [line];
    if (typeof line !== 'string' || WHOLE_RECORD.test(line) || length > LIMITS.feedLineBytes) {
      return [...release(), line];
    }
    if (/^[}\]]/.test(line) && --depth === 0) {
      // The file has no last line end, so `cat` puts the next record on this line.
      return [`${release().join('')}}`, line.slice(1)].filter(Boolean);
    }
    if (/[{[]$/.test(line)) depth++;
    held.push(line);
    length += line.length;
    return [];
  };
};
