import assert from 'node:assert/strict';
import axe from 'axe-core';

/** Fails with what axe-core finds on the page against WCAG 2.1 AA. */
export const assertAccessible = async page => {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa']}),
  );
  assert.deepEqual(
    violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
    [],
  );
};
