import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const BattleScreen = () => (
  <Page>
    <PageHeader title="Battle" />
  </Page>
);
