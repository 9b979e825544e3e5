/* Which of the app's files drew a view, found from React's fibers and the bundle's source map. */

/** Returns `filesAround(fiber)`: the files of the app's components around it, from the nearest out. */
export const ownersIn = ({code, placeOf}) => {
  const lineEnds = [...code.matchAll(/\n/g)].map(({index}) => index);
  const knownFiles = new Map();

  const fileOf = component => {
    const source = String(component);
    if (!knownFiles.has(source)) {
      const middle = code.indexOf(source) + source.length / 2;
      knownFiles.set(source, placeOf(lineEnds.findIndex(end => end > middle) + 1).file);
    }
    return knownFiles.get(source);
  };

  return fiber => {
    const files = new Set();
    for (let outer = fiber; outer; outer = outer.return) {
      if (typeof outer.type === 'function') files.add(fileOf(outer.type));
    }
    return [...files].filter(file => file.startsWith('app/src/'));
  };
};
