const snakeCase = name => name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/**
 * Inserts many rows with one statement. The first row's camelCase keys name the columns, and values
 * travel as JSON, so no column may be bytea. With `key`, a row that exists is updated instead.
 * `table` and `key` come from our code, never from input.
 */
export const insertRows = async (tx, table, rows, {key} = {}) => {
  if (rows.length === 0) return;
  const names = Object.keys(rows[0]);
  const columns = names.map(snakeCase);
  const updates = names.filter(name => !key?.includes(name)).map(snakeCase);
  const action = updates.length
    ? `update set ${updates.map(column => `"${column}" = excluded."${column}"`).join(', ')}`
    : 'nothing';
  const list = columns.map(column => `"${column}"`).join(', ');
  await tx.query(
    `insert into ${table} (${list})
     select ${list} from json_populate_recordset(null::${table}, $1::json)
     ${key ? `on conflict (${key.map(snakeCase).join(', ')}) do ${action}` : ''}`,
    [
      JSON.stringify(
        rows.map(row => Object.fromEntries(names.map((n, i) => [columns[i], row[n]]))),
      ),
    ],
  );
};

/**
 * Query parameters for inserting many rows that have `bytes`: all the bytes end to end, then JSON
 * of the rows with the `start` and `length` of their own.
 */
export const sliceParams = rows => {
  let next = 1;
  const slices = rows.map(({bytes, ...row}) => {
    const start = next;
    next += bytes.length;
    return {...row, start, length: bytes.length};
  });
  return [Buffer.concat(rows.map(row => row.bytes)), JSON.stringify(slices)];
};
