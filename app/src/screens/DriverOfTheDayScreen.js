import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const DriverOfTheDayScreen = () => (
  <Page>
    <PageHeader title="DriverOfTheDay" />
  </Page>
);
