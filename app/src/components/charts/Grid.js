import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Path, Rect} from 'react-native-svg';
import {colours, usePalette} from '../../theme';
import {Label} from './Label';

const BAND_OVERHANG = 6;
const BAND_LABEL_WIDTH = 26;
const BAND_LABEL_Y = 9;

/** An SVG that covers the plot. */
export const Layer = ({plot: {width, height}, children}) => (
  <Svg width={width} height={height} style={styles.layer}>
    {children}
  </Svg>
);

/** The bands that fall on the plot. One that closely follows another of its flag is not `named`. */
const placeBands = (bands, plot) =>
  bands
    .map(({flag, from, to}) => ({
      flag,
      left: Math.max(plot.left, plot.xOf(from)),
      right: Math.min(plot.right, plot.xOf(to)),
    }))
    .filter(({left, right}) => right > left)
    .map((band, index, {[index - 1]: before}) => ({
      ...band,
      named: before?.flag !== band.flag || band.left - before.left >= BAND_LABEL_WIDTH,
    }));

/** The rules, axis labels and flag bands behind a chart's lines. */
export const Grid = ({plot, x, y, marks = [], bands = []}) => {
  const {t} = useTranslation();
  const {left, right, top, bottom, xOf, yOf} = plot;
  const rules = [
    ...y.ticks.map(tick => `M${left} ${yOf(tick)}H${right}`),
    ...marks.map(mark => `M${xOf(mark)} ${top}V${bottom}`),
  ];
  const placed = placeBands(bands, plot);
  const textOf = ({format = String}, tick) => format(tick);

  return (
    <>
      <Layer plot={plot}>
        {placed.map((band, index) => (
          <Rect
            key={index}
            x={band.left}
            y={top - BAND_OVERHANG}
            width={band.right - band.left}
            height={bottom - top + 2 * BAND_OVERHANG}
            fill={colours.flags[band.flag]}
            opacity={0.16}
          />
        ))}
        <Path testID="rules" d={rules.join('')} stroke={usePalette().border} />
      </Layer>
      {placed
        .filter(band => band.named)
        .map(band => (
          <Label
            key={band.left}
            x={(band.left + band.right) / 2}
            y={BAND_LABEL_Y}
            colour={colours.flags[band.flag]}
            font="bold"
            text={t(`band.${band.flag}`)}
          />
        ))}
      {y.ticks.map(tick => (
        <Label
          key={tick}
          testID="y-tick"
          x={left - 6}
          y={yOf(tick)}
          anchor="end"
          text={textOf(y, tick)}
        />
      ))}
      {x?.ticks.map(tick => (
        <Label key={tick} testID="x-tick" x={xOf(tick)} y={bottom + 15} text={textOf(x, tick)} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({layer: {position: 'absolute', pointerEvents: 'none'}});
