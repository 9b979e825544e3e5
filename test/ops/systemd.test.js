import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {needs, ROOT} from '../support/needs.js';

const FOLDER = join(ROOT, 'systemd');
const units = readdirSync(FOLDER).map(name => join(FOLDER, name));

test('systemd finds no fault in the units', needs('systemd'), () => {
  const {status, stderr} = spawnSync('systemd-analyze', ['verify', ...units], {encoding: 'utf8'});
  assert.deepEqual([status, stderr.match(/.*f1c-.*/g)], [0, null]);
});

test("the follower reads the recorder's file and finds the backend's store", () => {
  const commandOf = name =>
    /^ExecStart=(.*)/m.exec(readFileSync(join(FOLDER, `f1c-${name}.service`), 'utf8'))[1];
  const [, file, store] = /follow (\S+) (--store \S+)/.exec(commandOf('follow'));
  assert.ok(commandOf('backend').includes(store));
  assert.match(commandOf('recorder'), new RegExp(`--append .*${file}$`));
});
