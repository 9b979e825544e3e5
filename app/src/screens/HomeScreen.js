import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const HomeScreen = () => (
  <Page>
    <PageHeader title="Home" />
  </Page>
);
