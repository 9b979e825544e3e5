import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Path, Rect, Text} from 'react-native-svg';
import {colours, fonts, usePalette} from '../../theme';

const LABEL_SIZE = 11;
const BAND_OVERHANG = 6;
const BAND_LABEL_WIDTH = 26;

/** An SVG that covers the plot. */
export const Layer = ({plot: {width, height}, children}) => (
  <Svg width={width} height={height} style={styles.layer}>
    {children}
  </Svg>
);

/** Small text whose middle is at height `y`. */
export const Label = ({x, y, anchor = 'middle', colour = 'muted', font = 'medium', text}) => (
  <Text
    x={x}
    y={y + LABEL_SIZE / 3}
    textAnchor={anchor}
    fill={usePalette()[colour] ?? colour}
    fontSize={LABEL_SIZE}
    {...fonts[font]}
  >
    {text}
  </Text>
);

const Band = ({plot, band: {flag, from, to}, before}) => {
  const {t} = useTranslation();
  const left = Math.max(plot.left, plot.xOf(from));
  const right = Math.min(plot.right, plot.xOf(to));
  if (right <= left) return null;
  const crowded = before?.flag === flag && left - plot.xOf(before.from) < BAND_LABEL_WIDTH;
  return (
    <>
      <Rect
        x={left}
        y={plot.top - BAND_OVERHANG}
        width={right - left}
        height={plot.bottom - plot.top + 2 * BAND_OVERHANG}
        fill={colours.flags[flag]}
        opacity={0.16}
      />
      <Label
        x={(left + right) / 2}
        y={LABEL_SIZE - 2}
        colour={colours.flags[flag]}
        font="bold"
        text={crowded ? '' : t(`band.${flag}`)}
      />
    </>
  );
};

/** The rules, axis labels and flag bands behind a chart's lines. */
export const Grid = ({plot, x, y, marks = [], bands = []}) => {
  const {left, right, top, bottom, xOf, yOf} = plot;
  const rules = [
    ...y.ticks.map(tick => `M${left} ${yOf(tick)}H${right}`),
    ...marks.map(mark => `M${xOf(mark)} ${top}V${bottom}`),
  ];
  const textOf = ({format = String}, tick) => format(tick);

  return (
    <Layer plot={plot}>
      {bands.map((band, index) => (
        <Band key={index} plot={plot} band={band} before={bands[index - 1]} />
      ))}
      <Path d={rules.join('')} stroke={usePalette().border} />
      {y.ticks.map(tick => (
        <Label key={tick} x={left - 6} y={yOf(tick)} anchor="end" text={textOf(y, tick)} />
      ))}
      {x?.ticks.map(tick => (
        <Label key={tick} x={xOf(tick)} y={bottom + 15} text={textOf(x, tick)} />
      ))}
    </Layer>
  );
};

const styles = StyleSheet.create({layer: {position: 'absolute', pointerEvents: 'none'}});
