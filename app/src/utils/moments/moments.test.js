import {LOCALES} from '../../../../core/locales';
import {
  FLAG_CAUSES,
  MOMENT_KINDS,
  NOTICE_TOPICS,
  PENALTIES,
  REASONS,
} from '../../../../core/schemas/moments';
import {i18n} from '../../i18n';
import {headlineOf} from './news';
import {momentText} from './text';

const at = (second, kind, facts) => ({t: second * 1000, lap: 1, kind, numbers: [], ...facts});

test.each(LOCALES)('every kind, reason and penalty has whole words in %s', locale => {
  const facts = {
    numbers: [1, 2],
    position: 3,
    gained: 2,
    part: 1,
    flag: 'scEnding',
    text: 'TEXT',
    topic: 'drsOn',
    percent: 40,
  };
  const moments = [
    ...MOMENT_KINDS.map(kind => at(0, kind, facts)),
    ...NOTICE_TOPICS.map(topic => at(0, 'notice', {...facts, topic})),
    ...REASONS.map(reason => at(0, 'investigation', {...facts, reason})),
    ...FLAG_CAUSES.map(cause => at(0, 'flag', {...facts, cause})),
    ...PENALTIES.map(penalty => at(0, 'penalty', {...facts, penalty, penaltyMs: 5000})),
  ];
  const session = {t: i18n.getFixedT(locale), type: 'Q', nameOf: String, codeOf: String};
  for (const moment of moments) {
    const {title, details} = momentText(moment, session);
    expect(title).toBeTruthy();
    expect([title, ...details].join(' ')).not.toMatch(/{{|undefined|null|[a-z]\.[a-z]{3}/);
  }
});

describe('the news line', () => {
  const lead = at(0, 'leadChange', {cause: 'pass', numbers: [1, 2]});
  const passAt = second => at(second, 'pass', {position: 18, numbers: [7, 8]});

  test('keeps a change of lead over a pass at the back, until it is old', () => {
    expect(headlineOf([lead, passAt(45)], [])).toBe(lead);
    expect(headlineOf([lead, passAt(90)], []).kind).toBe('pass');
  });

  test('turns to a favourite sooner', () => {
    expect(headlineOf([lead, passAt(45)], [8]).kind).toBe('pass');
  });

  test('never keeps a flag that has been withdrawn', () => {
    const flags = [at(0, 'flag', {flag: 'vsc'}), at(5, 'flag', {flag: 'green'})];
    expect(headlineOf(flags, []).flag).toBe('green');
  });

  test("has race control's own text only when there is nothing else", () => {
    const message = at(600, 'message', {text: 'DRS ENABLED'});
    expect(headlineOf([lead, message], [])).toBe(lead);
    expect(headlineOf([message], [])).toBe(message);
  });
});
