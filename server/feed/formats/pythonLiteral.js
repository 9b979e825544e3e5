import JSON5 from 'json5';

// A string's closing quote is optional, so that a half-written one is scanned only once.
const TOKEN = /'[^'\\]*(?:\\.[^'\\]*)*'?|"[^"\\]*(?:\\.[^"\\]*)*"?|True|False|None/g;
const PLAIN_STRING = /^'[^"\\]*'$/;
const WORDS = {True: 'true', False: 'false', None: 'null'};
// The one escape that Python writes and JSON5 lacks. A doubled backslash is matched to pass it by.
const LONG_ESCAPE = /\\\\|\\U([0-9a-f]{8})/g;

const spellOut = (escape, hex) => (hex ? String.fromCodePoint(parseInt(hex, 16)) : escape);

const asJson = token => {
  if (PLAIN_STRING.test(token)) return `"${token.slice(1, -1)}"`;
  return WORDS[token] ?? JSON.stringify(JSON5.parse(token.replace(LONG_ESCAPE, spellOut)));
};

/** Reads what Python prints for lists, dicts, strings and numbers, by respelling it as JSON. */
export const parsePythonLiteral = text => JSON.parse(text.replace(TOKEN, asJson));
