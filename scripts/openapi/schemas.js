import {readdirSync} from 'node:fs';
import {z} from 'zod';

const FOLDER = new URL('../../core/schemas/', import.meta.url);

// zod writes a schema that has an id once, and refers to it wherever it is used.
for (const file of readdirSync(FOLDER).filter(name => !name.endsWith('.test.js'))) {
  for (const [id, schema] of Object.entries(await import(new URL(file, FOLDER)))) {
    if (schema instanceof z.ZodObject) z.globalRegistry.add(schema, {...schema.meta(), id});
  }
}

/** `convert` gives a zod schema's JSON Schema, and gathers in `named` those that it refers to. */
export const createConverter = () => {
  const named = {};
  const convert = schema => {
    // Inside an array, a named schema is a reference too.
    const text = JSON.stringify(z.toJSONSchema(z.array(schema), {io: 'input'}));
    const {items, $defs} = JSON.parse(
      text.replaceAll('"#/$defs/', '"#/components/schemas/'),
      // zod bounds every integer by what JavaScript can hold, which tells a reader nothing.
      (_key, value) => (Math.abs(value) === Number.MAX_SAFE_INTEGER ? undefined : value),
    );
    Object.assign(named, $defs);
    return items;
  };
  return {convert, named};
};
