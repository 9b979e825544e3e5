import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const WatchScreen = () => (
  <Page>
    <PageHeader title="Watch" />
  </Page>
);
