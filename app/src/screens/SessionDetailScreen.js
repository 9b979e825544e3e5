import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const SessionDetailScreen = () => (
  <Page>
    <PageHeader title="SessionDetail" />
  </Page>
);
