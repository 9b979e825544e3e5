import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const EpisodeScreen = () => (
  <Page>
    <PageHeader title="Episode" />
  </Page>
);
