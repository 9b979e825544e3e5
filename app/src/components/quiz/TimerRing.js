import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Svg, {Circle} from 'react-native-svg';
import {SECOND_MS} from '../../constants/time';
import {TOUCH_SIZE, usePalette} from '../../theme';
import {AppText} from '../AppText';

const TICK_MS = 100;
const URGENT_SECONDS = 5;
const STROKE = 4;
const CENTRE = TOUCH_SIZE / 2;
const RING = {cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Counts `seconds` down from its first render, by the clock, so leaving the app buys no time. */
export const TimerRing = ({seconds, stopped, onTimeout}) => {
  const {t} = useTranslation();
  const palette = usePalette();
  const totalMs = seconds * SECOND_MS;
  const [deadline] = useState(() => Date.now() + totalMs);
  const [leftMs, setLeftMs] = useState(totalMs);

  const tick = useEffectEvent(() => {
    const left = Math.max(0, deadline - Date.now());
    setLeftMs(left);
    if (left === 0) onTimeout();
  });
  useEffect(() => {
    if (stopped) return undefined;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [stopped]);

  const count = Math.ceil(leftMs / SECOND_MS);
  const running = count > URGENT_SECONDS ? 'link' : 'bad';
  const colour = stopped ? 'muted' : running;
  return (
    <View accessible role="timer" aria-label={t('quiz.secondsLeft', {count})} style={styles.timer}>
      <Svg width={TOUCH_SIZE} height={TOUCH_SIZE} aria-hidden style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={palette.border} />
        <Circle
          {...RING}
          stroke={palette[colour]}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - leftMs / totalMs)}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <AppText variant="button" colour={colour} tabular maxFontSizeMultiplier={1.2}>
        {count}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: {width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
