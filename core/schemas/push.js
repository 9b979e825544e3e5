import {z} from 'zod';

export const PushRegistration = z.object({
  installId: z.guid(),
  token: z.string().regex(/^[\x21-\x7e]{1,512}$/, 'Must be 1 to 512 printable ASCII characters'),
});
