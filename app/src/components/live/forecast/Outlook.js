import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../../../../../core/times';
import {SECOND_MS} from '../../../constants/time';
import {fonts, palettes, radii, space} from '../../../theme';
import {Touchable} from '../../Touchable';
import {TowerText} from '../tower/TowerText';

// Less than this a lap is within the noise of lap times.
const LEVEL_WITHIN_MS = 100;

const tenths = ms => formatDuration(Math.abs(ms), 1);

/** A dashed outline marks all that is forecast, so that it never passes for a fact. */
export const FORECAST_LOOK = {
  borderWidth: 1,
  borderStyle: 'dashed',
  borderColor: palettes.dark.muted,
  borderRadius: radii.row,
};

/** The chosen car's forecasts, from `useOutlook`. `onShowGhost` brings its ghost into view. */
export const Outlook = ({outlook: {rejoin, chases, rows}, onShowGhost, t}) => {
  if (!rejoin && chases.length === 0) return null;
  const codeOf = number => rows.find(row => row.number === number).code;
  return (
    <View testID="forecast" role="group" aria-label={t('forecast.title')} style={styles.box}>
      <TowerText variant="caps" colour="muted">
        {t('forecast.title')}
      </TowerText>
      {rejoin && <Rejoin {...{rejoin, codeOf, t}} onPress={onShowGhost} />}
      {chases.map(chase => (
        <Chase key={chase.numbers.join()} {...{chase, codeOf, t}} />
      ))}
    </View>
  );
};

const Rejoin = ({rejoin: {position, lossMs, ahead, behind}, codeOf, onPress, t}) => {
  const wordsOf = ({number, gapMs}) => ({name: codeOf(number), gap: tenths(gapMs)});
  return (
    <Touchable testID="rejoin" onPress={onPress}>
      <View style={styles.line}>
        <TowerText style={styles.question}>{t('forecast.ifStops')}</TowerText>
        <TowerText variant="section" colour="link">
          {`≈ ${t('home.position', {position})}`}
        </TowerText>
      </View>
      {ahead && <TowerText>{t('forecast.behind', wordsOf(ahead))}</TowerText>}
      {behind && <TowerText>{t('forecast.ahead', wordsOf(behind))}</TowerText>}
      <TowerText variant="small" colour="muted">
        {t('forecast.cost', {seconds: Math.round(lossMs / SECOND_MS)})}
      </TowerText>
    </Touchable>
  );
};

const Chase = ({chase: {numbers, gainMs, lap}, codeOf, t}) => {
  const isLevel = !lap && Math.abs(gainMs) < LEVEL_WITHIN_MS;
  const trend = isLevel ? 'forecast.level' : gainMs > 0 ? 'forecast.gains' : 'forecast.loses';
  return (
    <View accessible>
      <TowerText>
        {t(trend, {name: codeOf(numbers[0]), other: codeOf(numbers[1]), gap: tenths(gainMs)})}
      </TowerText>
      {trend === 'forecast.gains' && (
        <TowerText colour={lap ? 'link' : 'muted'} style={lap && fonts.bold}>
          {lap ? t('forecast.catches', {lap}) : t('forecast.tooLate')}
        </TowerText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {...FORECAST_LOOK, gap: space.xs, padding: 6},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  question: {...fonts.bold, flex: 1},
});
