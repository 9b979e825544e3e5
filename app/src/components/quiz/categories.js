/** Each kind of round's icon, and the keys of its strings. */
export const CATEGORIES = {
  circuit: {icon: 'circuit', title: 'quiz.circuit', hint: 'quiz.circuitHint'},
  driverTeam: {icon: 'helmet', title: 'quiz.driverTeam', hint: 'quiz.driverTeamHint'},
  mixed: {icon: 'swap', title: 'quiz.mixed', hint: 'quiz.mixedHint'},
};
