/** Returns `count` point descriptions, keyed `${prefix}1`, `${prefix}2`, ... */
export const generatePoints = (prefix, count, describePoint) =>
  Object.fromEntries(
    Array.from({length: count}, (_, index) => [
      `${prefix}${index + 1}`,
      describePoint(index + 1),
    ]),
  );

/** Returns an importance and a link to `parentKey` that vary with `number`. */
export const describeReason = (number, parentKey) => ({
  importance: (number % 5) + 1,
  [number % 3 === 0 ? 'opposes' : 'supports']: [parentKey],
});

/** Returns `depth` points below the root, each the child of the previous. */
export const generateChain = (depth, getText) =>
  generatePoints('level', depth, level => ({
    text: getText(level),
    ...describeReason(level, level === 1 ? 'root' : `level${level - 1}`),
  }));
