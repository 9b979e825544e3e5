import assert from 'node:assert/strict';
import axe from 'axe-core';

/** What axe-core finds on the page. The video's frame is left out: it holds the browser's controls. */
export const accessFaults = async page => {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => window.axe.run({iframes: false}));
  return violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`);
};

export const assertAccessible = async page => assert.deepEqual(await accessFaults(page), []);
