import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const MoreScreen = () => (
  <Page>
    <PageHeader title="More" />
  </Page>
);
