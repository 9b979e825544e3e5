const BYTEA = 17;
const INT8 = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

/** Column parsers by type id, so that both drivers give the same values. */
export const PARSERS = {
  [BYTEA]: text => Buffer.from(text.slice(2), 'hex'),
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: text => text,
  [TIMESTAMPTZ]: text => new Date(text).toISOString(),
};

const camelCase = name => name.replace(/_([a-z0-9])/g, (_, letter) => letter.toUpperCase());

/** Rows given as arrays, as objects with camelCase keys. */
export const namedRows = ({fields, rows}) => {
  const names = fields.map(field => camelCase(field.name));
  return rows.map(values => {
    const row = {};
    for (let i = 0; i < names.length; i++) row[names[i]] = values[i];
    return row;
  });
};
