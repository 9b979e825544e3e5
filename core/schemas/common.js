import {z} from 'zod';

export const Id = z.string().regex(/^[a-z0-9][a-z0-9-]{0,99}$/);
export const Instant = z.iso.datetime();
export const Ms = z.int();
export const EpochMs = z.int().describe('Milliseconds since 1970, UTC');
export const Colour = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

export const ApiError = z.object({code: z.string(), message: z.string()});
