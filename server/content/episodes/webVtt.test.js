import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {tidyWebVtt, writeWebVtt} from './webVtt.js';

const CLEAN = `WEBVTT

1
00:00:01.000 --> 00:00:02.500
Pérez leads
スタート！

2
00:01:03.000 --> 00:01:05.000
<i>Safety car</i>
`;
const tidy = text => tidyWebVtt(text, 'ja.vtt');

const SAVED_AS = {
  'as it should be': CLEAN,
  'with a byte order mark and CRLF': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
  'with CR alone': CLEAN.replaceAll('\n', '\r'),
  'with spaces round each line': CLEAN.replace(/^.*$/gm, '  $& \t'),
  'with empty lines at both ends': `\n\n${CLEAN}\n\n`,
  'with a title above it': `China, final cut\n\n${CLEAN}`,
  'with its first line in lower case': CLEAN.replace('WEBVTT', 'webvtt'),
  'with no empty lines': CLEAN.replaceAll('\n\n', '\n'),
  'with a gap under the times': CLEAN.replace(/-->.*/g, '$&\n'),
  'with an arrow that an editor changed': CLEAN.replace('-->', '—>').replace('-->', '→'),
  'with short times': CLEAN.replace('00:00:01.000 --> 00:00:02.500', '0:01-->0:02.5'),
  'with decomposed accents': CLEAN.normalize('NFD'),
  'as SubRip': CLEAN.replace('WEBVTT\n\n', '').replaceAll('.', ','),
};
for (const [how, text] of Object.entries(SAVED_AS)) {
  test(`subtitles saved ${how} give the clean file`, () => assert.equal(tidy(text), CLEAN));
}

test('styles, notes, cue names and cue settings are kept', () => {
  const text = `WEBVTT

STYLE
::cue {color: yellow}

NOTE checked

start
00:00:01.000 --> 00:00:02.000 line:0 align:start
Car
44

00:00:03.000 --> 00:00:04.000
1:31.520 - 1:31.809
`;
  assert.equal(tidy(text), text);
});

test('a file that players would read only in part is refused, with the line and the cause', () => {
  const refuses = (text, message) => assert.throws(() => tidy(text), {message});
  refuses(CLEAN.replace('02.500', '62.500'), /^ja.vtt line 4: write times as/);
  refuses(CLEAN.replace('-->', '-'), /^ja.vtt line 4: write times as/);
  refuses(CLEAN.replace('02.500', '00.500'), /^ja.vtt line 4: the cue must end after/);
  refuses(CLEAN.replace('leads\n', 'leads\n\n'), /^ja.vtt line 7 is in no cue/);
  refuses(String(Buffer.from(CLEAN, 'utf16le')), /is not UTF-8/);
  refuses(String(Buffer.from(CLEAN, 'latin1')), /is not UTF-8/);
  refuses('WEBVTT\n', /has no line of times/);
});

test('any name in a cue stays that cue’s text', () => {
  const unit = fc.constantFrom('a', '日', '<b>', '&amp;', '-->', '\n\n', '\r', 'NOTE', '00:01.000');
  const property = fc.property(fc.string({unit}), name => {
    const text = `P1 ${name}.`;
    const file = writeWebVtt([{fromS: 1, toS: 2, text}]);
    const [, , timing, cue, ...rest] = file.split('\n');
    assert.deepEqual([timing, rest], ['00:00:01.000 --> 00:00:02.000', ['']]);
    assert.doesNotMatch(cue, /[<>\r]/);
    const read = cue.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
    assert.equal(read, text.replace(/[\r\n]/g, ' '));
    assert.equal(tidy(file), file);
  });
  fc.assert(property, {seed: 6});
});
