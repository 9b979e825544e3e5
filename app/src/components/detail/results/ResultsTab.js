import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {sessionKind} from '../../../../../core/sessions';
import {useResults} from '../../../hooks/useResults';
import {space} from '../../../theme';
import {Notice} from '../../Notice';
import {QueryView} from '../../QueryView';
import {NothingYet} from '../NothingYet';
import {useSessionScope} from '../SessionScope';
import {SessionScroll} from '../SessionScroll';
import {PracticeTable} from './PracticeTable';
import {QualifyingTable} from './QualifyingTable';
import {RaceResult} from './RaceResult';
import {SessionCard} from './SessionCard';

const TABLES = {race: RaceResult, qualifying: QualifyingTable, practice: PracticeTable};

export const ResultsTab = memo(() => {
  const {t} = useTranslation();
  const {session} = useSessionScope();
  const query = useResults(session.id);
  const Table = TABLES[sessionKind(session.type)];
  const nothing = (
    <NothingYet icon="flag" title={t('agenda.awaited')} message={t('result.awaitedHint')} />
  );
  const tableOf = results => (
    <>
      {results[0].provisional && <Notice text={t('result.provisional')} style={styles.notice} />}
      <Table results={results} />
    </>
  );

  return (
    <SessionScroll>
      <SessionCard />
      {session.resultSource ? (
        <QueryView query={query}>
          {results => (results.length > 0 ? tableOf(results) : nothing)}
        </QueryView>
      ) : (
        nothing
      )}
    </SessionScroll>
  );
});

const styles = StyleSheet.create({
  notice: {marginHorizontal: space.gutter, marginVertical: space.xs},
});
