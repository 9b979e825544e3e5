/*
 * What changed in a timeline from one revision to the next. It rides on the socket, so that phones
 * need not fetch the whole timeline for each message. Lists change at or near their ends, so each
 * is told as how many items to `keep` and those to `add` after them.
 */

const LISTS = ['messages', 'flags', 'moments', 'lapLog'];

/** Null when more has changed than news can tell. `isSame` compares two values deeply. */
export const newsBetween = (before, after, isSame) => {
  if (before.trackRevision !== after.trackRevision || !isSame(before.roster, after.roster)) {
    return null;
  }
  const news = {since: before.revision, revision: after.revision};
  if (before.startT !== after.startT) news.startT = after.startT;
  for (const name of LISTS) {
    const [old, now] = [before[name] ?? [], after[name] ?? []];
    let keep = 0;
    while (keep < old.length && isSame(old[keep], now[keep])) keep++;
    if (keep < old.length || keep < now.length) news[name] = {keep, add: now.slice(keep)};
  }
  return news;
};

/** The timeline with each piece of news that follows on from it. Unchanged parts stay as they are. */
export const withNews = (timeline, allNews) =>
  allNews.reduce((known, news) => {
    if (news.since !== known.revision) return known;
    const {revision, startT = known.startT} = news;
    const next = {...known, revision, startT};
    for (const name of LISTS.filter(each => news[each])) {
      next[name] = [...known[name].slice(0, news[name].keep), ...news[name].add];
    }
    return next;
  }, timeline);
