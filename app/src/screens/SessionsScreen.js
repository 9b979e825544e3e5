import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const SessionsScreen = () => (
  <Page>
    <PageHeader title="Sessions" />
  </Page>
);
