import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {seasonOf} from '../../../../../core/sessions';
import {usePlayback} from '../../../hooks/usePlayback';
import {useSession} from '../../../hooks/useSession';
import {useStandingsBefore} from '../../../hooks/useStandings';
import {selectSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {entrantFinder} from '../../../utils/entrants';
import {standingsAt} from '../../../utils/tower/projection';
import {towerRows} from '../../../utils/tower/rows';
import {AppText} from '../../AppText';
import {EntrantName, EntrantRow} from '../../EntrantRow';
import {StandingsLimit} from '../../horizon/StandingsLimit';
import {Notice} from '../../Notice';
import {QueryView} from '../../QueryView';
import {SegmentedControl} from '../../SegmentedControl';

/** The championship tables with the points that the order at the playhead would bring. */
export const ProjectedStandings = () => {
  const {t} = useTranslation();
  const {timeline, frame} = usePlayback();
  const {favDriverId, favTeamId} = useSelector(selectSettings);
  const {drivers = [], teams = []} = useSession(timeline.sessionId).season ?? {};
  const before = useStandingsBefore(timeline.sessionId);
  const [kind, setKind] = useState('driver');

  const entrantOf = {
    driver: entrantFinder({drivers, teams, entries: timeline.roster, favDriverId}),
    team: id => ({name: id, ...teams.find(team => team.id === id), favourite: id === favTeamId}),
  }[kind];
  const options = [
    {value: 'driver', label: t('standings.drivers')},
    {value: 'team', label: t('standings.teams')},
  ];

  return (
    <>
      <SegmentedControl
        label={t('projection.table')}
        options={options}
        value={kind}
        onChange={setKind}
      />
      {towerRows(frame, timeline).some(row => row.penalty) && (
        <Notice text={t('stewards.included')} style={styles.note} />
      )}
      <View style={styles.table}>
        <StandingsLimit year={seasonOf(timeline.sessionId)} beforeId={timeline.sessionId} />
        <QueryView query={before}>
          {standings =>
            standingsAt(frame, timeline, standings)
              .filter(row => row.kind === kind)
              .map(({refId, position, previousPosition, points, scored}) => (
                <Row
                  key={refId}
                  {...entrantOf(refId)}
                  {...{position, points, scored}}
                  change={(previousPosition ?? position) - position}
                />
              ))
          }
        </QueryView>
      </View>
    </>
  );
};

const Row = memo(({position, change, points, scored, ...entrant}) => {
  const {t} = useTranslation();
  const facts = [
    t('home.points', {count: points}),
    scored > 0 && t('projection.scored', {points: scored}),
  ];
  return (
    <EntrantRow {...{entrant, position, change, facts}}>
      <EntrantName entrant={entrant} detail={entrant.teamName} />
      {scored > 0 && <AppText variant="value" colour="good" tabular>{`+${scored}`}</AppText>}
      <AppText variant="section" tabular style={styles.points}>
        {points}
      </AppText>
    </EntrantRow>
  );
});

const styles = StyleSheet.create({
  note: {marginTop: space.s},
  table: {marginHorizontal: -space.m, marginTop: space.s},
  points: {minWidth: 40, textAlign: 'right'},
});
