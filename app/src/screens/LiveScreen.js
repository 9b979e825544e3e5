import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const LiveScreen = () => (
  <Page>
    <PageHeader title="Live" />
  </Page>
);
