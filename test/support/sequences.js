const START_TIME = Date.parse('2025-01-01T00:00:00.000Z');

/** Returns the ISO timestamp `seconds` after 2025-01-01T00:00:00Z. */
export const createTimestamp = seconds =>
  new Date(START_TIME + seconds * 1000).toISOString();

/** Returns a `createId` whose ids sort in creation order. */
export const createIdSequence = (prefix = 'id') => {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${prefix}-${String(idCount).padStart(6, '0')}`;
  };
};

/**
 * Returns a `getCurrentTime` that advances one second on each call. It starts
 * a day after the timestamps of the builders.
 */
export const createTickingClock = () => {
  let seconds = 24 * 60 * 60;
  return () => {
    seconds += 1;
    return createTimestamp(seconds);
  };
};
