import {z} from 'zod';
import {LOCALES} from '../../../core/locales';
import {Id} from '../../../core/schemas/common';
import {SESSION_TYPES} from '../../../core/sessions';
import {createSavedSlice} from './saved';

export const MAX_TV_DELAY_S = 180;

export const settingsSlice = createSavedSlice({
  name: 'settings',
  schema: z.object({
    favDriverId: Id.nullable().catch(null),
    favTeamId: Id.nullable().catch(null),
    // Null follows the phone's language.
    locale: z.enum(LOCALES).nullable().catch(null),
    alertSessions: z.boolean().catch(false),
    alertTypes: z.array(z.enum(SESSION_TYPES)).catch(SESSION_TYPES),
    alertResults: z.boolean().catch(false),
    alertWinner: z.boolean().catch(false),
    tvDelayS: z.int().min(0).max(MAX_TV_DELAY_S).catch(0),
    spoilerFree: z.boolean().catch(false),
    // Home's first-launch card. Null until the fan touches it.
    welcome: z.enum(['open', 'dismissed']).nullable().catch(null),
    // Null only until start-up makes one.
    installId: z.uuid().nullable().catch(null),
  }),
  reducers: {settingsChanged: (state, {payload}) => Object.assign(state, payload)},
});

export const {settingsChanged} = settingsSlice.actions;
export const selectSettings = state => state.settings;
export const selectTvDelayMs = state => state.settings.tvDelayS * 1000;

const isSetUp = ({favDriverId, favTeamId, alertSessions, alertResults, spoilerFree}) =>
  Boolean(favDriverId || favTeamId || alertSessions || alertResults || spoilerFree);

/** Once used, the card stays until it is dismissed. A fan who has found Settings does not need it. */
export const selectWelcomeShown = ({settings}) =>
  settings.welcome ? settings.welcome === 'open' : !isSetUp(settings);
