/* English is the source. The other nine are model-written translations of it. */
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ja from './ja.json';
import nl from './nl.json';
import pl from './pl.json';
import pt from './pt.json';
import zh from './zh.json';

export const STRINGS = {en, fr, de, es, pt, zh, ja, it, nl, pl};
