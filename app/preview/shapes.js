/* The picker beside the phone in a computer's window. See page.css. */
const SHAPES = [
  ['Phone', 390, 844],
  ['Small phone', 320, 568],
  ['On its side', 844, 390],
  ['Tablet', 820, 1180],
  ['Wide tablet', 1180, 820],
];

const picker = Object.assign(document.createElement('select'), {id: 'shapes', ariaLabel: 'Shape'});
picker.append(...SHAPES.map(([name]) => new Option(name)));
picker.addEventListener('change', () => {
  const [, width, height] = SHAPES[picker.selectedIndex];
  document.body.style.setProperty('--width', `${width}px`);
  document.body.style.setProperty('--height', `${height}px`);
});
// The body is the phone, and would hold it in.
document.documentElement.append(picker);
