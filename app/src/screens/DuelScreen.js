import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const DuelScreen = () => (
  <Page>
    <PageHeader title="Duel" />
  </Page>
);
