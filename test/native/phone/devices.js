const device = (width, height, [top, right, bottom, left]) => ({
  screen: {width, height},
  insets: {top, right, bottom, left},
});

/** Screens in points, with the room that the system keeps at each edge. */
export const DEVICES = {
  '390x844': device(390, 844, [47, 0, 34, 0]),
  '320x568': device(320, 568, [20, 0, 0, 0]),
  '844x390': device(844, 390, [0, 47, 21, 47]),
  '1180x820': device(1180, 820, [24, 0, 20, 0]),
};
