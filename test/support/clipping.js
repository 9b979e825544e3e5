/** Runs in the page. Lists the visible texts that are cut short, broken in a word or off the screen. */
const findClipped = () => {
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const boxesOf = (node, from = 0, to = node.length) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()];
  };
  const faultOf = node => {
    const element = node.parentElement;
    const hidesOverflow = getComputedStyle(element).overflowX !== 'visible';
    if (element.clientWidth && element.scrollWidth > element.clientWidth + 1) return 'too wide';
    if (hidesOverflow && element.scrollHeight > element.clientHeight + 4) return 'too tall';
    const isBroken = ({0: word, index}) => boxesOf(node, index, index + word.length).length > 1;
    // A web address has no spaces, so it has to wrap wherever its line ends.
    const words = /^https?:/.test(node.data) ? [] : node.data.matchAll(/[\p{Script=Latin}\d]+/gu);
    if ([...words].some(isBroken)) return 'broken word';
    const isOff = ({left, right}) => left < -1 || right > window.innerWidth + 1;
    return boxesOf(node).some(isOff) && !scrollsSideways(element) && 'off the screen';
  };

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const found = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    // Cars and their codes leave a zoomed map.
    const fault = element.checkVisibility() && !element.closest('[role=img]') && faultOf(node);
    if (fault) found.push(`${node.data} (${fault})`);
  }
  return [...new Set(found)];
};

export const clippedTexts = page => page.evaluate(findClipped);
