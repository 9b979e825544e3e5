import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {BATTLE_OVER_MS, BATTLE_WITHIN_MS, changeOverLap} from '../../../../core/battle';
import {formatDuration} from '../../../../core/times';
import {useSize} from '../../hooks/useSize';
import {space, usePalette} from '../../theme';
import {raceGapText} from '../../utils/tower/text';
import {AppText} from '../AppText';
import {HISTORY_MS} from './useDeltas';

const HEIGHT = 68;
const INSET = 7;
const AXIS_WIDTH = 24;
const RULES_MS = [0, BATTLE_WITHIN_MS];

const trendText = (changeMs, code, t) => {
  if (changeMs === null) return t('battle.noTrend');
  const seconds = formatDuration(Math.abs(changeMs), 1);
  if (Number(seconds) === 0) return t('battle.steady');
  return changeMs < 0
    ? t('battle.closing', {code, seconds})
    : t('battle.dropping', {code, seconds});
};

/** The gap now, and how it got there. `code` is the chaser's. */
export const GapTrend = ({deltas, gapMs, code}) => {
  const {t} = useTranslation();
  const [size, onLayout] = useSize();
  return (
    <View accessible>
      <View style={styles.trend}>
        <View style={styles.now}>
          <AppText variant="caps" colour="muted">
            {t('battle.trend')}
          </AppText>
          <AppText testID="battle-gap" variant="figure" tabular>
            {raceGapText(gapMs)}
          </AppText>
        </View>
        <View aria-hidden onLayout={onLayout} style={styles.chart}>
          {size && deltas.length > 1 && <Sparkline deltas={deltas} width={size.width} />}
        </View>
      </View>
      <AppText variant="value">{trendText(changeOverLap(deltas), code, t)}</AppText>
    </View>
  );
};

const Sparkline = ({deltas, width}) => {
  const palette = usePalette();
  const gaps = deltas.map(delta => delta.gapMs);
  const [least, most] = [Math.min(0, ...gaps), Math.max(BATTLE_OVER_MS, ...gaps)];
  const last = deltas.at(-1);
  const right = width - AXIS_WIDTH - INSET;
  const xOf = at => right * (1 - (last.at - at) / HISTORY_MS);
  const yOf = ms => INSET + ((HEIGHT - 2 * INSET) * (most - ms)) / (most - least);

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {RULES_MS.map(ms => (
          <Line key={ms} x1={0} x2={right} y1={yOf(ms)} y2={yOf(ms)} stroke={palette.border} />
        ))}
        <Polyline
          points={deltas.map(({at, gapMs}) => `${xOf(at)},${yOf(gapMs)}`).join(' ')}
          fill="none"
          stroke={palette.link}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={right} cy={yOf(last.gapMs)} r={4} fill={palette.link} />
      </Svg>
      {RULES_MS.map(ms => (
        <AppText
          key={ms}
          variant="meta"
          colour="muted"
          allowFontScaling={false}
          style={[styles.rule, {top: yOf(ms) - INSET}]}
        >
          {formatDuration(ms, 1)}
        </AppText>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  trend: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  now: {minWidth: 84, maxWidth: '62%'},
  chart: {flex: 1, height: HEIGHT},
  rule: {position: 'absolute', right: 0, lineHeight: 2 * INSET},
});
