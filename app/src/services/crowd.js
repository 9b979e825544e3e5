/* Phones all learn of a change together. The backend says over how long they should come for it. */
let spreadMs = 0;

export const noteSpread = status => {
  spreadMs = status.spreadMs ?? 0;
};

/** The time over which a crowd can fetch all that its screens show; 0 when there is no crowd. */
export const crowdSpreadMs = () => spreadMs;
