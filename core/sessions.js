/** Session types, in the order in which a weekend runs them. */
export const SESSION_TYPES = ['FP1', 'FP2', 'FP3', 'SQ', 'Sprint', 'Q', 'Race'];

export const isRace = type => type === 'Race' || type === 'Sprint';
export const isQualifying = type => type === 'Q' || type === 'SQ';

/** The three families of session that rank cars differently. */
export const sessionKind = type => {
  if (isRace(type)) return 'race';
  return isQualifying(type) ? 'qualifying' : 'practice';
};

export const sessionIdOf = (eventId, type) => `${eventId}-${type.toLowerCase()}`;
export const eventIdOf = sessionId => sessionId.slice(0, sessionId.lastIndexOf('-'));

/** Event and session ids both begin with the season's year. */
export const seasonOf = id => Number(id.slice(0, 4));
