import {StyleSheet, View} from 'react-native';
import {useSession} from '../../../hooks/useSession';
import {useWords} from '../../../hooks/useWords';
import {fonts, space} from '../../../theme';
import {dotted} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {soFarColour} from '../../../utils/tower/columns';
import {headingColour} from '../../../utils/tower/marks';
import {
  gainedText,
  headingText,
  intervalText,
  raceGapText,
  stewardsTexts,
  tallyText,
  tyreText,
} from '../../../utils/tower/text';
import {Chip} from '../../Chip';
import {OwnBattle} from '../dock/Battles';
import {aimText} from '../dock/FastLaps';
import {Outlook} from '../forecast/Outlook';
import {SideCard} from '../SideCard';
import {TyreCell} from '../tower/TowerCells';
import {TowerText} from '../tower/TowerText';
import {Fact, Facts} from './Facts';
import {RaceLaps, RaceStrategy, RunHistory} from './History';

/** The running cars just ahead of a row and just behind it, where there are any. */
const neighboursOf = (row, rows) => {
  const racing = row.race && !row.out ? rows.filter(other => !other.out) : [];
  return [-1, 1].map(step => racing[racing.indexOf(row) + step]);
};

/** How the session has gone for the chosen car's `row`, out of the tower's `rows`. */
export const DriverCard = ({row, rows, timeline, frame, outlook, onChoose, onFollow}) => {
  const t = useWords();
  const {session} = useSession(timeline.sessionId);
  const [ahead, behind] = neighboursOf(row, rows);
  const story = row.race
    ? [row.gridPosition && t('followed.grid', {position: row.gridPosition}), gainedText(row, t)]
    : [tallyText(row, t)];

  const isReference = outlook.reference === row;
  const stewards = stewardsTexts(row, t);
  const head = (
    <>
      <TowerText variant="section" style={styles.position}>
        {t('home.position', {position: row.position})}
      </TowerText>
      <TowerText variant="value" style={[styles.name, {borderColor: row.colour}]}>
        {row.name}
      </TowerText>
    </>
  );

  return (
    <SideCard
      testID="followed"
      head={head}
      gap={space.s}
      closeLabel={t('followed.stop')}
      onClose={() => onChoose(null)}
    >
      {stewards.length > 0 && <TowerText colour="warning">{dotted(...stewards)}</TowerText>}
      <View style={styles.line}>
        {row.compound && (
          <View accessible role="img" aria-label={tyreText(row, t)}>
            <TyreCell compound={row.compound} age={row.tyreAge} />
          </View>
        )}
        <TowerText colour="muted" style={styles.story}>
          {dotted(row.status && t(`tower.${row.status}`), ...story)}
        </TowerText>
      </View>
      {row.race ? (
        <Gaps {...{row, ahead, behind, t}} />
      ) : (
        <ThisLap part={frame.part} {...{row, t}} />
      )}
      {row.race && (
        <>
          <OwnBattle {...{frame, row, rows, t}} />
          <RaceStrategy
            moments={timeline.moments}
            number={row.number}
            compound={row.compound}
            laps={row.laps}
          />
          <Outlook outlook={outlook} t={t} onShowGhost={() => onFollow(false)} />
          <RaceLaps
            timeline={timeline}
            number={row.number}
            ahead={ahead?.number}
            behind={behind?.number}
          />
        </>
      )}
      <Facts>
        <Fact name={t('tower.last')} value={timeText(row.lastLapMs)} />
        <Fact name={t('tower.best')} value={timeText(row.bestLapMs)} />
      </Facts>
      {!row.race && session && (
        <RunHistory session={session} driverId={row.driverId} code={row.code} />
      )}
      <Chip
        label={t('forecast.gapsTo', {name: row.code})}
        selected={isReference}
        onPress={() => outlook.onReference(isReference ? null : row.number)}
      />
    </SideCard>
  );
};

const Gaps = ({row, ahead, behind, t}) =>
  (ahead || behind) && (
    <Facts>
      {ahead && <Fact name={t('followed.ahead')} value={`${ahead.code} ${intervalText(row, t)}`} />}
      {behind && (
        <Fact name={t('followed.behind')} value={`${behind.code} ${intervalText(behind, t)}`} />
      )}
    </Facts>
  );

const ThisLap = ({row, part, t}) => (
  <>
    {row.fastLap !== null && (
      <View accessible>
        <TowerText variant="row" colour={row.headingFor ? headingColour(row) : 'text'}>
          {headingText(row, t)}
        </TowerText>
        {row.soFarMs != null && (
          <TowerText colour={soFarColour(row)}>
            {`${raceGapText(row.soFarMs)} ${aimText(row, part, t)}`}
          </TowerText>
        )}
      </View>
    )}
    <Facts>
      {[1, 2, 3].map(number => (
        <Fact
          key={number}
          name={t('tower.sector', {number})}
          value={timeText(row[`s${number}Ms`])}
        />
      ))}
    </Facts>
  </>
);

const styles = StyleSheet.create({
  position: {flexShrink: 0},
  name: {...fonts.bold, flex: 1, paddingLeft: 6, borderLeftWidth: 3},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  story: {flex: 1, fontSize: 11},
});
