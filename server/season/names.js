/* How the feed's names for places, drivers and teams become F1DB's ids. Model-written tables. */

/** "São Paulo" as `sao-paulo`, and "O'Ward" as `oward`. */
export const slugOf = text =>
  String(text ?? '')
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');

const lookUp = (table, key) => (Object.hasOwn(table, key) ? table[key] : key);

// Any other Grand Prix is named after its place, which is also its id.
const GRANDS_PRIX = {
  australian: 'australia',
  austrian: 'austria',
  barcelona: 'barcelona-catalunya',
  belgian: 'belgium',
  brazilian: 'brazil',
  british: 'great-britain',
  canadian: 'canada',
  chinese: 'china',
  dutch: 'netherlands',
  french: 'france',
  german: 'germany',
  hungarian: 'hungary',
  italian: 'italy',
  japanese: 'japan',
  malaysian: 'malaysia',
  mexican: 'mexico',
  'mexico-city': 'mexico',
  portuguese: 'portugal',
  russian: 'russia',
  'saudi-arabian': 'saudi-arabia',
  spanish: 'spain',
  styrian: 'styria',
  turkish: 'turkey',
  tuscan: 'tuscany',
};

export const grandPrixIdOf = name =>
  lookUp(GRANDS_PRIX, slugOf(name).replace(/-?grand-prix.*/, ''));

/** A name for a Grand Prix of which only the id is known. */
export const grandPrixNameOf = id => {
  const slug = Object.keys(GRANDS_PRIX).find(key => GRANDS_PRIX[key] === id) ?? id;
  const words = slug.replaceAll('-', ' ').replace(/\b[a-z]/g, letter => letter.toUpperCase());
  return `${words} Grand Prix`;
};

// The layout is the one in use since the given year, or since the feed's archive began.
const CIRCUITS = [
  {id: 'austin', layout: 1, countryCode: 'US'},
  {id: 'bahrain', layout: 1, since: 2021, countryCode: 'BH', alias: 'sakhir'},
  {id: 'baku', layout: 1, countryCode: 'AZ'},
  {id: 'catalunya', layout: 6, since: 2023, countryCode: 'ES', alias: 'barcelona'},
  {id: 'hungaroring', layout: 3, countryCode: 'HU', alias: 'budapest'},
  {id: 'imola', layout: 3, countryCode: 'IT'},
  {id: 'interlagos', layout: 2, countryCode: 'BR', alias: 'sao-paulo'},
  {id: 'istanbul', layout: 1, countryCode: 'TR'},
  {id: 'jeddah', layout: 1, countryCode: 'SA'},
  {id: 'las-vegas', layout: 1, countryCode: 'US'},
  {id: 'lusail', layout: 1, countryCode: 'QA', alias: 'losail'},
  {id: 'madring', layout: 1, countryCode: 'ES', alias: 'madrid'},
  {id: 'marina-bay', layout: 4, since: 2023, countryCode: 'SG', alias: 'singapore'},
  {id: 'melbourne', layout: 2, since: 2022, countryCode: 'AU'},
  {id: 'mexico-city', layout: 3, countryCode: 'MX'},
  {id: 'miami', layout: 1, countryCode: 'US'},
  {id: 'monaco', layout: 6, countryCode: 'MC', alias: 'monte-carlo'},
  {id: 'montreal', layout: 6, countryCode: 'CA'},
  {id: 'monza', layout: 7, countryCode: 'IT'},
  {id: 'portimao', layout: 1, countryCode: 'PT'},
  {id: 'sepang', layout: 1, countryCode: 'MY', alias: 'kuala-lumpur'},
  {id: 'shanghai', layout: 1, countryCode: 'CN'},
  {id: 'silverstone', layout: 8, countryCode: 'GB'},
  {id: 'sochi', layout: 1, countryCode: 'RU'},
  {id: 'spa-francorchamps', layout: 4, countryCode: 'BE', alias: 'spa'},
  {id: 'spielberg', layout: 3, countryCode: 'AT'},
  {id: 'suzuka', layout: 2, countryCode: 'JP'},
  {id: 'yas-marina', layout: 2, since: 2021, countryCode: 'AE', alias: 'yas-marina-circuit'},
  {id: 'zandvoort', layout: 5, countryCode: 'NL'},
];

/** The circuit that one of `names` stands for; an unknown one is called after the first. */
export const circuitNamed = (names, year) => {
  const slugs = names.map(slugOf).filter(Boolean);
  const known = CIRCUITS.find(({id, alias}) => slugs.includes(id) || slugs.includes(alias));
  const circuitId = known?.id ?? slugs[0] ?? 'unknown';
  const layout = known && year >= (known.since ?? 0) ? known.layout : year;
  return {circuitId, layoutId: `${circuitId}-${layout}`, countryCode: known?.countryCode ?? null};
};

const DRIVERS = {
  'alex-albon': 'alexander-albon',
  'alex-dunne': 'alexander-dunne',
  'andrea-kimi-antonelli': 'kimi-antonelli',
  'carlos-sainz': 'carlos-sainz-jr',
  'pato-oward': 'patricio-oward',
  'zhou-guanyu': 'guanyu-zhou',
};

export const driverIdOf = name => lookUp(DRIVERS, slugOf(name));

/** "Haas F1 Team" as `haas`, and "Red Bull Racing" as `red-bull`. */
export const teamIdOf = name => slugOf(name).replace(/^scuderia-|-(f1-team|racing)$/g, '');
