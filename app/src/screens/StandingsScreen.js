import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const StandingsScreen = () => (
  <Page>
    <PageHeader title="Standings" />
  </Page>
);
