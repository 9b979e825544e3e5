/** Rows of cells as aligned lines. A control character in a cell must not reach the terminal. */
export const tableOf = rows => {
  const texts = rows.map(row => row.map(cell => String(cell ?? '').replace(/\p{Cc}/gu, ' ')));
  const widths = texts[0].map((_, column) => Math.max(...texts.map(row => row[column].length)));
  const lineOf = row => row.map((text, column) => text.padEnd(widths[column])).join('  ');
  return texts.map(row => lineOf(row).trimEnd()).join('\n');
};
