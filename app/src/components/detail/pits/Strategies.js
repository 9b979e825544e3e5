import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useFirstRows} from '../../../hooks/useFirstRows';
import {space} from '../../../theme';
import {rankingOf} from '../../../utils/classification';
import {driversIn} from '../../../utils/entrants';
import {dotted} from '../../../utils/phrases';
import {timeText} from '../../../utils/timeText';
import {AppText} from '../../AppText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {lapName} from '../lapText';
import {useSessionScope} from '../SessionScope';
import {compoundName, StintBar} from './StintBar';
import {stationaryText} from './stopText';

const IN_VIEW = 9;

/** Each driver's tyres and stops, in the order of the result. */
export const Strategies = ({stops, stints, laps}) => {
  const {session, results} = useSessionScope();
  const rows = useMemo(
    () =>
      driversIn([...stints, ...stops], rankingOf(session.type, results, laps)).map(driverId => {
        const isOwn = item => item.driverId === driverId;
        return {
          driverId,
          position: results.find(isOwn)?.position,
          stints: stints.filter(isOwn),
          stops: stops.filter(isOwn).sort((a, b) => a.lap - b.lap),
        };
      }),
    [stops, stints, laps, session.type, results],
  );
  const lastLap = Math.max(...stints.map(stint => stint.toLap));
  return useFirstRows(rows, IN_VIEW).map(row => (
    <StrategyRow key={row.driverId} lastLap={lastLap} {...row} />
  ));
};

const StrategyRow = memo(({driverId, position, stints, stops, lastLap}) => {
  const {t} = useTranslation();
  const entrant = useSessionScope().entrantOf(driverId);
  const stopTexts = stops.map(stop =>
    dotted(lapName(stop), timeText(stop.durationMs), stationaryText(stop)),
  );
  const stintTexts = stints.map(({compound, fromLap, toLap}) =>
    t('pits.stint', {compound: compoundName(compound, t), from: fromLap, to: toLap}),
  );

  return (
    <EntrantRow entrant={entrant} position={position} facts={[...stintTexts, ...stopTexts]}>
      <EntrantName entrant={entrant} style={styles.lines}>
        {stints.length > 0 && <StintBar stints={stints} lastLap={lastLap} />}
        {stops.length > 0 && (
          <View style={styles.stops}>
            {stopTexts.map((text, index) => (
              <AppText key={index} variant="meta" colour="muted" tabular>
                {text}
              </AppText>
            ))}
          </View>
        )}
      </EntrantName>
    </EntrantRow>
  );
});

const styles = StyleSheet.create({
  lines: {rowGap: space.xs},
  stops: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter},
});
