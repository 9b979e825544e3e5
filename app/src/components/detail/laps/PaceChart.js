import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {colours, palettes, radii, space} from '../../../theme';
import {lapTimeAxis, paceLines} from '../../../utils/lapCharts';
import {AppText} from '../../AppText';
import {Dots} from '../../charts/Dots';
import {Layer} from '../../charts/Grid';
import {Lines} from '../../charts/Lines';
import {Footnote} from '../Footnote';
import {lapTimeText} from '../lapText';
import {tyreColour, TyreKey} from '../pits/StintBar';
import {EndNames} from './EndNames';
import {RaceChart} from './RaceChart';

const HEIGHT = 260;
const DOT = 4;
const RING = 10;
const {ghost, page} = palettes.dark;

/** The axis with its foot marked as holding all slower laps too, clear of the tick before. */
const openEnded = ({from, to, ticks, format}) => ({
  from,
  to,
  ticks: [...ticks.filter(tick => from - tick > (from - to) / 12), from],
  format: ms => (ms === from ? `${format(ms)}+` : format(ms)),
});

/**
 * The `drivers`' described `laps`, the fastest on top: a dot in the tyre's colour on a line in the
 * team's, a ring for a pit lap and a grey dot for a neutralised one.
 */
export const PaceChart = ({drivers}) => {
  const {t} = useTranslation();
  const {lines, fastestMs, slowestMs} = paceLines(drivers);
  if (lines.length === 0) return <Footnote text={t('pace.tooFew')} />;
  const points = lines.flatMap(line => line.points);
  const ofKind = (some, kind) => some.filter(({lap}) => lap.kind === kind);
  const green = ofKind(points, 'green');
  const compoundOf = ({lap}) => lap.stint?.compound ?? null;
  const compounds = [...new Set(green.map(compoundOf))];
  const names = lines.map(line => ({...line, y: (line.joined.at(-1) ?? line.points.at(-1)).y}));

  const draw = plot => (
    <>
      <Lines
        plot={plot}
        lines={lines.map(line => ({...line, points: line.joined, plain: true, width: 2}))}
      />
      <Layer plot={plot}>
        <Dots plot={plot} points={ofKind(points, 'neutralised')} colour={ghost} size={DOT} />
        {compounds.map(compound => (
          <Dots
            key={compound}
            plot={plot}
            points={green.filter(point => compoundOf(point) === compound)}
            colour={tyreColour(compound)}
            size={DOT}
          />
        ))}
        {lines.map(line => (
          <Fragment key={line.id}>
            <Dots
              plot={plot}
              points={ofKind(line.points, 'pit')}
              colour={line.colour}
              size={RING}
            />
            <Dots plot={plot} points={ofKind(line.points, 'pit')} colour={page} size={RING - 4} />
          </Fragment>
        ))}
      </Layer>
      <EndNames plot={plot} names={names} />
    </>
  );

  return (
    <>
      <RaceChart
        lines={lines}
        textOf={({lap}) => lapTimeText(lap)}
        title={t('pace.byTyre')}
        label={t('pace.paceChart')}
        left={50}
        height={HEIGHT}
        y={openEnded(lapTimeAxis(fastestMs, slowestMs))}
      >
        {draw}
      </RaceChart>
      <TyreKey stints={compounds.map(compound => ({compound}))} style={styles.key}>
        {ofKind(points, 'pit').length > 0 && <Mark style={styles.ring} text={t('pace.pitLap')} />}
        {ofKind(points, 'neutralised').length > 0 && (
          <Mark style={styles.dot} text={t('pace.neutralised')} />
        )}
      </TyreKey>
    </>
  );
};

const Mark = ({style, text}) => (
  <View style={styles.mark}>
    <View style={style} />
    <AppText variant="meta" colour="muted">
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  key: {marginHorizontal: space.gutter, marginVertical: space.xs},
  mark: {flexDirection: 'row', alignItems: 'center', gap: 6},
  ring: {
    width: RING,
    height: RING,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.white,
  },
  dot: {width: DOT + 2, height: DOT + 2, borderRadius: radii.pill, backgroundColor: ghost},
});
