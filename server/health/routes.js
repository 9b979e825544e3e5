import {z} from 'zod';
import {Refusal} from '../errors.js';
import {listDisagreements} from '../season/operator/disagreements.js';

const Ok = z.object({ok: z.literal(true)});

// Anyone may ask, so it names no path and no figure: `f1c status` has those.
const publicly = ({part, subject}) => (subject ? `${part} (${subject})` : part);

export const healthRoutes = [
  {
    path: '/health',
    summary: 'Answers once the backend serves',
    response: Ok,
    cacheMs: 0,
    atOnce: true,
    handler: () => ({ok: true}),
  },
  {
    path: '/ready',
    summary: '200 while the database, the disk and any feed that should run are well; else 503',
    response: Ok,
    cacheMs: 0,
    atOnce: true,
    handler: ({health}) => {
      const {problems} = health.describe();
      if (problems.length === 0) return {ok: true};
      const parts = [...new Set(problems.map(publicly))].join(', ');
      throw new Refusal(`Not well: ${parts}`, {code: 'not_ready', status: 503});
    },
  },
];

export const healthOperations = {
  'backend.status': async ({db, health, traffic}) => {
    const status = health.describe();
    const disagreements = status.database.ok ? await listDisagreements(db).catch(() => []) : [];
    return {...status, traffic: traffic(), disagreements};
  },
};
