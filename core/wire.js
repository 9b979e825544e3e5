/*
 * Types for describing a Protocol Buffers message, in which every field has a tag of its own. A
 * reader skips the tags that it does not know, and gives a field that is not there its type's
 * `absent` value. Writers leave that value out, so it costs no bytes.
 *
 * A numeric type has `toInt` and `fromInt`. Any other has `write` and `read`, for bytes that begin
 * with their length; these are also handed the `owner`, the message that they are a part of.
 */

const VARINT = 0;
const BYTES = 2;
// Damaged bytes must not ask for a vast table.
const MOST_ROWS = 1000;
const NO_ITEMS = Object.freeze([]);

const endOf = pbf => pbf.readVarint() + pbf.pos;
const isAbsent = ({absent}, value) =>
  value == null || value === absent || (absent === NO_ITEMS && value.length === 0);

/** A number, kept to one part in `steps`. */
export const scaled = steps => ({
  absent: null,
  toInt: value => Math.round(value * steps),
  fromInt: int => int / steps,
});
export const signed = scaled(1);
export const whole = {...signed, toInt: value => Math.max(0, Math.round(value))};
export const count = {...whole, absent: 0};
export const seconds = {
  absent: null,
  toInt: ms => whole.toInt(ms / 1000),
  fromInt: int => int * 1000,
};
export const yesNo = {absent: false, toInt: Number, fromInt: Boolean};

/** A name that a later release adds to the list is read as `absent`. */
export const oneOf = (names, absent = names[0]) => ({
  absent,
  toInt: name => names.indexOf(name),
  fromInt: int => names[int] ?? absent,
});

export const text = {
  absent: null,
  // Pbf's own writeString garbles characters above U+1FFFF.
  write: (pbf, value) => pbf.writeBytes(new TextEncoder().encode(value)),
  read: pbf => pbf.readString(),
};

export const json = {
  absent: null,
  write: (pbf, value) => text.write(pbf, JSON.stringify(value)),
  read: pbf => JSON.parse(text.read(pbf)),
};

/** A list whose items can never gain a field. `writeItem` and `readItem` use bare varints. */
export const listOf = (writeItem, readItem) => ({
  absent: NO_ITEMS,
  write: (pbf, items, owner) =>
    pbf.writeRawMessage(() => items.forEach(item => writeItem(pbf, item, owner))),
  read: (pbf, owner) => {
    const items = [];
    for (const end = endOf(pbf); pbf.pos < end;) items.push(readItem(pbf, owner));
    return items;
  },
});

/** A list of names from a choice of four, at four to the byte. */
export const shortNames = names => ({
  absent: NO_ITEMS,
  write: (pbf, items) => {
    const bytes = new Uint8Array(1 + Math.ceil(items.length / 4));
    bytes[0] = items.length;
    items.forEach((name, i) => (bytes[1 + (i >> 2)] |= names.indexOf(name) << ((i & 3) * 2)));
    pbf.writeBytes(bytes);
  },
  read: pbf => {
    const bytes = pbf.readBytes();
    const items = [];
    for (let i = 0; i < bytes[0]; i++)
      items.push(names[(bytes[1 + (i >> 2)] >> ((i & 3) * 2)) & 3]);
    return items;
  },
});

/** `fields` is `{name: [tag, type]}`. */
const layoutOf = fields => {
  const list = Object.entries(fields).map(([name, [tag, type]]) => ({name, tag, type}));
  const byTag = [];
  for (const field of list) byTag[field.tag] = field;
  const blank = Object.fromEntries(list.map(({name, type}) => [name, type.absent]));

  /** Calls `readField(field)` at each field that is known, until `end`. */
  const readKnown = (pbf, end, readField) => {
    while (pbf.pos < end) {
      const key = pbf.readVarint();
      if (byTag[key >> 3]) readField(byTag[key >> 3]);
      else pbf.skip(key);
    }
  };
  return {list, blank, readKnown};
};

export const message = fields => {
  const {list, blank, readKnown} = layoutOf(fields);
  const writeFields = (value, pbf) => {
    for (const {name, tag, type} of list) {
      if (isAbsent(type, value[name])) continue;
      pbf.writeTag(tag, type.toInt ? VARINT : BYTES);
      if (type.toInt) pbf.writeSVarint(type.toInt(value[name]));
      else type.write(pbf, value[name], value);
    }
  };
  return {
    absent: null,
    write: (pbf, value) => pbf.writeRawMessage(writeFields, value),
    read: pbf => {
      const value = {...blank};
      const end = endOf(pbf);
      if (end > pbf.length) throw new Error('The bytes are cut short');
      readKnown(pbf, end, ({name, type}) => {
        value[name] = type.toInt ? type.fromInt(pbf.readSVarint()) : type.read(pbf, value);
      });
      return value;
    },
  };
};

/** In a column, 0 is an absent value. A number is its step from the one above, which is small. */
const writeColumn = (pbf, rows, {name, type}, owner) => {
  let above = 0;
  for (const row of rows) {
    if (isAbsent(type, row[name])) pbf.writeVarint(0);
    else if (!type.toInt) type.write(pbf, row[name], owner);
    else {
      const step = type.toInt(row[name]) - above;
      above += step;
      pbf.writeSVarint(step < 0 ? step : step + 1);
    }
  }
};

const readColumn = (pbf, rows, {name, type}, owner) => {
  pbf.readVarint();
  let above = 0;
  for (const row of rows) {
    if (pbf.buf[pbf.pos] === 0) pbf.pos++;
    else if (!type.toInt) row[name] = type.read(pbf, owner);
    else {
      const step = pbf.readSVarint();
      above += step < 0 ? step : step - 1;
      row[name] = type.fromInt(above);
    }
  }
};

/** A list of like records: their count, then a tagged column for each field that any of them has. */
export const table = fields => {
  const {list, blank, readKnown} = layoutOf(fields);
  return {
    absent: NO_ITEMS,
    write: (pbf, rows, owner) =>
      pbf.writeRawMessage(() => {
        pbf.writeVarint(rows.length);
        for (const field of list) {
          if (rows.every(row => isAbsent(field.type, row[field.name]))) continue;
          pbf.writeMessage(field.tag, () => writeColumn(pbf, rows, field, owner));
        }
      }),
    read: (pbf, owner) => {
      const end = endOf(pbf);
      const rows = [];
      for (let left = Math.min(pbf.readVarint(), MOST_ROWS); left > 0; left--)
        rows.push({...blank});
      readKnown(pbf, end, field => readColumn(pbf, rows, field, owner));
      return rows;
    },
  };
};
