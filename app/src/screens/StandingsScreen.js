import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {NoSeason, SeasonPicker} from '../components/agenda/SeasonPicker';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {QueryView} from '../components/QueryView';
import {Championship} from '../components/standings/Championship';
import {WordTabs} from '../components/WordTabs';
import {useSeasonChoice} from '../hooks/useSeasonChoice';

export const StandingsScreen = ({navigation, route: {params = {}}}) => {
  const {t} = useTranslation();
  const {years, year, season, query} = useSeasonChoice(params.year);
  const {kind = 'driver'} = params;
  const kinds = [
    {value: 'driver', label: t('standings.drivers')},
    {value: 'team', label: t('standings.teams')},
  ];

  return (
    <Page>
      <PageHeader back title={t('more.standings')}>
        <SeasonPicker
          years={years}
          year={year}
          onChange={value => navigation.setParams({year: value})}
        />
      </PageHeader>
      <WordTabs
        options={kinds}
        value={kind}
        onChange={value => navigation.setParams({kind: value})}
      />
      <PageScroll key={year} contentContainerStyle={styles.body}>
        <QueryView query={query} ageless>
          {() => (season ? <Championship season={season} kind={kind} /> : <NoSeason />)}
        </QueryView>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({body: {flexGrow: 1}});
