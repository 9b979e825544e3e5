import {z} from 'zod';

const Text = z.string().trim().min(1).max(200);
const TypedId = Text.toLowerCase();
const NoSeason = TypedId.regex(/\D/, 'name an event or a session, not a whole season');

export const Scope = z.object({id: TypedId.optional()});
export const Subject = z.object({id: NoSeason});
export const Restoral = Subject.extend({time: z.boolean().default(false)});
export const Move = Subject.extend({start: Text.describe('As typed, with its time zone')});
export const Addition = Move.extend({
  circuit: Text.optional(),
  name: Text.optional(),
  round: z.coerce.number().int().min(1).max(99).optional(),
});
