import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {isRace} from '../../../../core/sessions';
import {useStandings, useStandingsAfter} from '../../hooks/useStandings';
import {eventName} from '../../i18n/names';
import {selectSettings} from '../../store/settings';
import {space} from '../../theme';
import {scoredEvents, standingRows} from '../../utils/championship';
import {dotted} from '../../utils/phrases';
import {EmptyState} from '../EmptyState';
import {StandingsLimit} from '../horizon/StandingsLimit';
import {PickerButton} from '../PickerButton';
import {QueryView} from '../QueryView';
import {PointsChart} from './PointsChart';
import {StandingsTable} from './StandingsTable';
import {TitleRace} from './TitleRace';

// On a shorter screen the chart would push every row out of sight, so it follows the table.
const ROOM_FOR_CHART_AND_TABLE = 700;

const isProvisionalRace = ({type, resultSource}) => isRace(type) && resultSource === 'provisional';

/** A season's table of one `kind` with its chart, as it stands or after any earlier round. */
export const Championship = ({season, kind}) => {
  const {t} = useTranslation();
  const [after, setAfter] = useState(null);
  const latest = useStandings(season.year);
  const earlier = useStandingsAfter(after);
  const rounds = scoredEvents(season, latest.data ?? [])
    .map(event => ({
      value: event.id,
      label: dotted(event.round && t('standings.after', {round: event.round}), eventName(event)),
    }))
    .reverse();

  return (
    <>
      <StandingsLimit year={season.year} />
      {rounds.length > 0 && (
        <PickerButton
          title={t('standings.round')}
          options={rounds}
          value={after ?? rounds[0].value}
          onChange={id => setAfter(id === rounds[0].value ? null : id)}
          style={styles.picker}
        />
      )}
      <QueryView query={after ? earlier : latest}>
        {standings => <Standings season={season} standings={standings} kind={kind} after={after} />}
      </QueryView>
    </>
  );
};

const Standings = ({season, standings, kind, after}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTall = useWindowDimensions().height >= ROOM_FOR_CHART_AND_TABLE;
  const {year} = season;
  const open = useCallback(
    refId => navigation.navigate('EntrantSeason', {year, kind, refId, after}),
    [navigation, year, kind, after],
  );
  const settings = useSelector(selectSettings);
  const [rows, events] = useMemo(
    () => [standingRows(season, standings, kind, settings), scoredEvents(season, standings)],
    [season, standings, kind, settings],
  );
  if (rows.length === 0) {
    return (
      <EmptyState icon="trophy" title={t('standings.none')} message={t('standings.noneHint')} />
    );
  }
  const chart = <PointsChart rows={rows} events={events} />;
  return (
    <>
      <TitleRace rows={rows} provisional={events.at(-1)?.sessions.some(isProvisionalRace)} />
      {isTall && chart}
      <StandingsTable key={kind} rows={rows} kind={kind} onOpen={open} />
      {!isTall && chart}
    </>
  );
};

const styles = StyleSheet.create({
  picker: {marginHorizontal: space.gutter, marginVertical: space.xs},
});
