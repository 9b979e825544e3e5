import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useWords} from '../../../hooks/useWords';
import {fonts, space} from '../../../theme';
import {spoken} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {soFarColour} from '../../../utils/tower/columns';
import {headingColour} from '../../../utils/tower/marks';
import {headingText, raceGapText} from '../../../utils/tower/text';
import {TowerText} from '../tower/TowerText';
import {Dock, Tile} from './Dock';

const sectorsOf = row => [row.s1Ms, row.s2Ms, row.s3Ms];
const doneOf = row => row.fastLap.split(',').filter(name => name !== 'none').length;

/** What a fast lap's gap so far is measured to. `part` is the frame's, null in practice. */
export const aimText = ({aim}, part, t) => {
  if (aim === 'cut') return t('fastLaps.toCut');
  return t(part === 3 ? 'fastLaps.toPole' : 'fastLaps.toBest');
};

/** The cars on a fast lap: favourites, then those below the cut, then the nearest to the line. */
export const FastLaps = ({frame, rows, favourites, strip, onChoose}) => {
  const t = useWords();
  const isOurs = row => favourites.all.includes(row.number);
  const flying = rows
    .filter(row => row.fastLap !== null)
    .sort((a, b) => isOurs(b) - isOurs(a) || b.belowCut - a.belowCut || doneOf(b) - doneOf(a));

  return (
    <Dock
      title={t('fastLaps.title')}
      note={flying.length || ''}
      empty={t('fastLaps.none')}
      strip={strip}
    >
      {flying.map(row => (
        <FastLap
          key={row.number}
          ours={isOurs(row)}
          part={frame.part}
          {...{row, strip, onChoose, t}}
        />
      ))}
    </Dock>
  );
};

// Its mini-sectors are the tower's to draw.
const shownOf = ({row, ...rest}) => ({...row, ...rest, fastLap: null});

const FastLap = memo(
  ({row, part, ours, strip, onChoose, t}) => {
    const gap = row.soFarMs != null && raceGapText(row.soFarMs);
    const aim = aimText(row, part, t);
    return (
      <Tile
        label={spoken(row.name, headingText(row, t), gap && `${gap} ${aim}`)}
        onPress={() => onChoose(row.number)}
        {...{ours, strip}}
      >
        <View style={styles.line}>
          <TowerText style={[styles.code, {borderColor: row.colour}]}>{row.code}</TowerText>
          <TowerText colour={headingColour(row)} style={styles.place}>
            {row.headingFor && `→ ${t('home.position', {position: row.headingFor})}`}
          </TowerText>
          <TowerText colour={soFarColour(row)} style={styles.gap}>
            {gap}
          </TowerText>
        </View>
        <View style={styles.line}>
          <TowerText variant="small" colour="muted" style={styles.sectors}>
            {sectorsOf(row).slice(0, 2).map(timeText).join('  ')}
          </TowerText>
          <TowerText variant="small" colour="muted">
            {gap && aim}
          </TowerText>
        </View>
      </Tile>
    );
  },
  (before, now) => shallowEqual(shownOf(before), shownOf(now)),
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', gap: space.xs},
  code: {...fonts.heavy, paddingLeft: 3, borderLeftWidth: 3},
  place: {...fonts.heavy, flexGrow: 1},
  gap: fonts.bold,
  sectors: {flexGrow: 1},
});
