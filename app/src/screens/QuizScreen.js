import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const QuizScreen = () => (
  <Page>
    <PageHeader title="Quiz" />
  </Page>
);
