const GRAND_PRIX = [25, 18, 15, 12, 10, 8, 6, 4, 2, 1];
const GRAND_PRIX_UNTIL_2009 = [10, 8, 6, 5, 4, 3, 2, 1];
const SPRINT = [8, 7, 6, 5, 4, 3, 2, 1];
const SPRINT_2021 = [3, 2, 1];

/** From 2022, for a Grand Prix that ends before the leader has done this share of its laps. */
const SHORTENED = [
  {below: 0.25, scale: [6, 4, 3, 2, 1]},
  {below: 0.5, scale: [13, 10, 8, 6, 5, 4, 3, 2, 1]},
  {below: 0.75, scale: [19, 14, 12, 10, 8, 6, 4, 3, 2, 1]},
];
const FEWEST_LAPS = 2;
const DOUBLE_POINTS_EVENT = '2014-abu-dhabi';

const sprintScale = (year, share) => {
  if (year <= 2021) return share < 0.75 ? [] : SPRINT_2021;
  return share < 0.5 ? [] : SPRINT;
};

const grandPrixScale = (year, share) => {
  if (year >= 2022) return SHORTENED.find(({below}) => share < below)?.scale ?? GRAND_PRIX;
  const scale = year <= 2009 ? GRAND_PRIX_UNTIL_2009 : GRAND_PRIX;
  return share < 0.75 ? scale.map(points => points / 2) : scale;
};

const hasFastestLapPoint = (year, share) => year >= 2019 && year <= 2024 && share >= 0.5;

/**
 * The points for a position (null when unclassified) in a session. Without both `leaderLaps` and
 * the scheduled `totalLaps`, the race counts as run to its full distance.
 */
export const pointsFor = ({position, fastestLap}, {year, type, eventId, leaderLaps, totalLaps}) => {
  if (!position || (leaderLaps ?? FEWEST_LAPS) < FEWEST_LAPS) return 0;
  const share = leaderLaps && totalLaps ? leaderLaps / totalLaps : 1;
  if (type === 'Sprint') return sprintScale(year, share)[position - 1] ?? 0;
  if (type !== 'Race') return 0;
  const bonus = fastestLap && position <= 10 && hasFastestLapPoint(year, share) ? 1 : 0;
  const factor = eventId === DOUBLE_POINTS_EVENT ? 2 : 1;
  return factor * (grandPrixScale(year, share)[position - 1] ?? 0) + bonus;
};
