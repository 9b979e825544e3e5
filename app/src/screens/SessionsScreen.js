import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Agenda} from '../components/agenda/Agenda';
import {NoSeason, SeasonPicker} from '../components/agenda/SeasonPicker';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {PillButton} from '../components/PillButton';
import {QueryView} from '../components/QueryView';
import {useSeasonChoice} from '../hooks/useSeasonChoice';
import {space} from '../theme';

export const SessionsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(null);
  const {years, year, season, query} = useSeasonChoice(chosen);
  const scroller = useRef(null);
  const scrollTo = place => scroller.current?.scrollTo(place);

  return (
    <Page>
      <PageHeader title={t('tabs.sessions')} />
      <View style={styles.controls}>
        <SeasonPicker years={years} year={year} onChange={setChosen} />
        <PillButton
          compact
          kind="secondary"
          icon="trophy"
          label={t('more.standings')}
          onPress={() => navigation.navigate('Standings', {year})}
        />
      </View>
      <PageScroll key={year} ref={scroller} contentContainerStyle={styles.body}>
        <QueryView query={query}>
          {() => (season ? <Agenda events={season.events} scrollTo={scrollTo} /> : <NoSeason />)}
        </QueryView>
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingBottom: space.s,
  },
  body: {flexGrow: 1},
});
