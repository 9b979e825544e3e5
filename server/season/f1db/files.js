import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import yaml from 'js-yaml';
import {parseOrRefuse, Refusal} from '../../errors.js';

/** Runs `read`, naming the file in any failure. */
export const inFile = (path, read) => {
  try {
    return read();
  } catch (cause) {
    const reason = cause.code === 'ENOENT' ? 'the file is missing' : cause.message.split('\n')[0];
    throw new Refusal(`Cannot read ${path}: ${reason}`, {cause});
  }
};

/** A YAML file, checked against a zod schema. Values stay text, so "07:00" or NO is not mangled. */
export const readYaml = (path, schema) =>
  inFile(path, () => {
    const content = yaml.load(readFileSync(path, 'utf8'), {schema: yaml.FAILSAFE_SCHEMA});
    if (!content) throw new Refusal('the file is empty');
    return parseOrRefuse(schema, content);
  });

/** The same for a list whose file may be absent, which gives no rows. */
export const readList = (path, schema) => (existsSync(path) ? readYaml(path, schema) : []);

export const isEmptyFile = path => statSync(path, {throwIfNoEntry: false})?.size === 0;

export const foldersIn = path =>
  existsSync(path)
    ? readdirSync(path, {withFileTypes: true})
        .filter(entry => !entry.isFile() && !entry.name.startsWith('.'))
        .map(entry => entry.name)
        .sort()
    : [];
