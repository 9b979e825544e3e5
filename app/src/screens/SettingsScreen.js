import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const SettingsScreen = () => (
  <Page>
    <PageHeader title="Settings" />
  </Page>
);
