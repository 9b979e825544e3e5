import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Page} from '../components/Page';
import {PageHeader} from '../components/PageHeader';
import {PageScroll} from '../components/PageScroll';
import {LinkRow} from '../components/settings/SettingsRows';
import {space} from '../theme';

export const MoreScreen = ({navigation}) => {
  const {t} = useTranslation();
  const links = [
    ['Standings', 'trophy', t('more.standings'), t('more.standingsHint')],
    ['DriverOfTheDay', 'star', t('more.vote'), t('more.voteHint')],
    ['Settings', 'settings', t('more.settings'), t('more.settingsHint')],
  ];
  return (
    <Page>
      <PageHeader title={t('tabs.more')} />
      <PageScroll refreshable={false} contentContainerStyle={styles.body}>
        {links.map(([route, icon, title, detail]) => (
          <LinkRow
            key={route}
            icon={icon}
            title={title}
            detail={detail}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({body: {gap: space.s, padding: space.gutter}});
