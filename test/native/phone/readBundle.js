import {readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {relative} from 'node:path';
import {ROOT} from '../../support/needs.js';

/** Returns `filesAround(fiber)`: the files of the app's components around it, the nearest first. */
const ownersIn = ({code, placeOf}) => {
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

/** A bundle that Metro has made, with the `files` in it and ways to trace what runs back to them. */
export const readBundle = (platform, path) => {
  const payload = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  let map;

  /** The file and line in the project that a place in the bundle came from. Lines count from 1. */
  const placeOf = (line, column = Infinity) => {
    map ??= new SourceMap(payload);
    const {originalSource = ROOT, originalLine} = map.findEntry(line - 1, column - 1);
    return {file: relative(ROOT, originalSource), line: originalLine + 1};
  };
  const traced = stack =>
    stack.replace(/index\.bundle:(\d+):(\d+)/g, (_, line, column) =>
      Object.values(placeOf(Number(line), Number(column))).join(':'),
    );

  const files = payload.sources.map(source => relative(ROOT, source));
  const code = readFileSync(path, 'utf8');
  return {platform, path, code, files, placeOf, traced, filesAround: ownersIn({code, placeOf})};
};
