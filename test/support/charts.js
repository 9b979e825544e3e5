/* Reads a chart in the browser as a fan would: its lines on the screen, against its axis labels. */

/** Runs in the page, on a chart. */
const readLines = chart => {
  const ticks = [...chart.querySelectorAll('[data-testid=y-tick]')].map(tick => {
    const {top, height} = tick.getBoundingClientRect();
    return {at: top + height / 2, value: Number(/\d+/.exec(tick.textContent))};
  });
  const [from, to] = [ticks[0], ticks.at(-1)];
  const valueAt = y => from.value + ((y - from.at) * (to.value - from.value)) / (to.at - from.at);
  // Faint lines have a colour with an opacity, and the library's first line is only a spacer.
  const isBold = path => /^#\w{6}$/.test(path.getAttribute('stroke'));
  return [...chart.querySelectorAll('path[d*=L]')].filter(isBold).map(path => {
    const points = [...path.getAttribute('d').matchAll(/([\d.]+) ([\d.]+)/g)];
    const onScreen = ([, x, y]) => new DOMPoint(x, y).matrixTransform(path.getScreenCTM());
    return points.map(point => Math.round(valueAt(onScreen(point).y)));
  });
};

/** For each bold line of the chart with that name, the whole values of its corners in order. */
export const boldLines = (page, name) =>
  page.getByRole('img', {name}).filter({visible: true}).evaluate(readLines);
