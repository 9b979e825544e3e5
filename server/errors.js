/** A failure whose message is fit for the operator or the app, with the HTTP status it maps to. */
export class Refusal extends Error {
  constructor(message, {code = 'bad_input', status = 400, cause} = {}) {
    super(message, {cause});
    this.code = code;
    this.status = status;
  }
}

export const notFound = what => new Refusal(`No ${what}`, {code: 'not_found', status: 404});

/** Parses with a zod schema, or refuses with the first fault and where it is. */
export const parseOrRefuse = (schema, value, refusal) => {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [{path, message}] = parsed.error.issues;
  throw new Refusal(path.length ? `${path.join('.')}: ${message}` : message, refusal);
};
