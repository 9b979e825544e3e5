import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runF1c} from '../../test/support/backend.js';

test('a mistyped command or option gives one line', async () => {
  assert.deepEqual(await runF1c(['serv']), {
    code: 1,
    stdout: '',
    stderr: "f1c: unknown command 'serv' (Did you mean serve?)\n",
  });
  const {code, stderr} = await runF1c(['serve', '--port', '65536']);
  assert.equal(code, 1);
  assert.match(stderr, /^f1c: .*--port.* a whole number from 0 to 65535\.\n$/);
});

test('line breaks and escape codes that a failure quotes do not reach the terminal', async () => {
  const {stderr} = await runF1c(['feed', 'pause', '--server', 'a\x1b[31mb\r\n  c\x9bd']);
  assert.equal(stderr, 'f1c: --server a [31mb c d is not an http:// or https:// address\n');
});
