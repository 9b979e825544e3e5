/* English is the source. The other nine are model-written translations of it. */
import de from './de.json';
import base from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import nl from './nl.json';
import content from './parts/content.json';
import episodes from './parts/episodes.json';
import live from './parts/live.json';
import sessions from './parts/sessions.json';
import pl from './pl.json';
import pt from './pt.json';
import zh from './zh.json';

const en = {...base, ...live, ...sessions, ...content, ...episodes};
export const STRINGS = {en, fr, de, es, pt, zh, ja, it, nl, pl};
