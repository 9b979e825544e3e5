import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseSync, traverse} from '@babel/core';
import {LOCALES} from '../../../core/locales';
import {i18n} from './index';
import {STRINGS} from './strings';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const KEY = new RegExp(`^(${Object.keys(STRINGS.en).join('|')})\\.\\w*$`);
const WORD = /\p{L}{3}/u;
const TEXT_PROP =
  /^(title|subtitle|label|text|message|action|caption|detail|hint|aria-label|aria-valuetext)$/;

const entriesOf = strings =>
  Object.entries(strings).flatMap(([group, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${group}.${key}`, text]),
  );
const slotsIn = text => [...new Set(text.match(/{{.+?}}/g))].sort();

/** Each piece of literal text in some code, with whether it is drawn or read out as it stands. */
const literalsIn = code => {
  const found = [];
  const note = (path, text) => {
    const passesOn = ({parentPath: up, key}) =>
      up.isJSXExpressionContainer() ||
      up.isTemplateLiteral() ||
      up.isLogicalExpression() ||
      (up.isConditionalExpression() && key !== 'test');
    const {parentPath: holder} = path.find(each => !passesOn(each));
    const name = holder.node.name?.name ?? holder.node.key?.name ?? '';
    found.push({text, shown: holder.isJSXElement() || TEXT_PROP.test(name)});
  };
  traverse(parseSync(code, {configFile: false, parserOpts: {plugins: ['jsx']}}), {
    'JSXText|StringLiteral': path => note(path, path.node.value),
    TemplateElement: path => note(path, path.node.value.cooked),
  });
  return found;
};

const untranslated = found =>
  found.filter(({text, shown}) => shown && WORD.test(text) && !KEY.test(text));

const SOURCE = join(__dirname, '..');
const literals = readdirSync(SOURCE, {recursive: true})
  .filter(file => /(?<!\.test|\.web)\.js$/.test(file) && !file.startsWith('theme'))
  .flatMap(file =>
    literalsIn(readFileSync(join(SOURCE, file), 'utf8')).map(literal => ({...literal, file})),
  );
const usedKeys = literals.map(({text}) => text).filter(text => KEY.test(text));
const englishKeys = entriesOf(STRINGS.en).map(([key]) => key.replace(PLURAL, ''));

test.each(LOCALES)('%s has every string, with its slots and its own plural forms', locale => {
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories;
  const wanted = entriesOf(STRINGS.en).flatMap(([key, text]) =>
    forms.map(form => [key.replace(PLURAL, `_${form}`), slotsIn(text)]),
  );
  const present = entriesOf(STRINGS[locale]).map(([key, text]) => [key, slotsIn(text)]);
  expect(Object.fromEntries(present)).toEqual(Object.fromEntries(wanted));
});

test('every key that the code names exists', () => {
  expect(usedKeys.filter(key => !key.endsWith('.') && !englishKeys.includes(key))).toEqual([]);
});

test('every string is used, by its key or as one of a group', () => {
  const isUsed = key => usedKeys.includes(key) || usedKeys.includes(key.replace(/\w+$/, ''));
  expect(englishKeys.filter(key => !isUsed(key))).toEqual([]);
});

test('no screen shows a literal string', () => {
  const sample = '<Row title={open ? "Shut" : t("common.close")} icon="star">Lap {lap}</Row>';
  expect(untranslated(literalsIn(sample)).map(({text}) => text)).toEqual(['Shut', 'Lap ']);
  expect(untranslated(literals)).toEqual([]);
});

test.each([
  ['fr', 0, '0 point'],
  ['pl', 3, '3 punkty'],
  ['pl', 25, '25 punktów'],
  ['pl', 12.5, '12.5 punktu'],
  ['ja', 1, '1ポイント'],
  ['ko', 2, '2 points'],
])('in %s, %s points read "%s"', (lng, count, text) => {
  expect(i18n.t('home.points', {lng, count})).toBe(text);
});
