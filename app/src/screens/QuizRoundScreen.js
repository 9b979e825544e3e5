import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';

export const QuizRoundScreen = () => (
  <Page>
    <PageHeader title="QuizRound" />
  </Page>
);
