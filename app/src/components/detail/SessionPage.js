import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useEntrants} from '../../hooks/useEntrants';
import {useSession} from '../../hooks/useSession';
import {eventName, sessionName} from '../../i18n/names';
import {dotted} from '../../utils/phrases';
import {EmptyState} from '../EmptyState';
import {HiddenSession} from '../horizon/HiddenSession';
import {Page} from '../Page';
import {PageHeader} from '../PageHeader';
import {PageScroll} from '../PageScroll';
import {QueryView} from '../QueryView';
import {SessionScope} from './SessionScope';

/**
 * The page of one session, whose children are in its SessionScope. It is titled with the session's
 * name unless it has a `title`, and `action(session)` goes in its header.
 */
export const SessionPage = ({sessionId, title, action, children}) => {
  const {t} = useTranslation();
  const {query, season, event, session} = useSession(sessionId);
  const name = session ? sessionName(session.type) : t('tabs.sessions');

  return (
    <Page tone="dark">
      <PageHeader
        back
        title={title ?? name}
        subtitle={session && dotted(title && name, eventName(event), event.season)}
      >
        {session && session.heldBy !== 'spoiler' && action?.(session)}
      </PageHeader>
      <QueryView query={query} ageless>
        {() =>
          session ? (
            <Scoped key={sessionId} season={season} event={event} session={session}>
              {children}
            </Scoped>
          ) : (
            <EmptyState
              icon="calendar"
              title={t('detail.unknown')}
              message={t('detail.unknownHint')}
            />
          )
        }
      </QueryView>
    </Page>
  );
};

const Scoped = ({season, event, session, children}) => {
  const {results, entrantOf} = useEntrants(season, session);
  const scope = useMemo(
    () => ({event, session, results, entrantOf}),
    [event, session, results, entrantOf],
  );
  if (session.heldBy === 'spoiler') {
    return (
      <PageScroll tabIndex={0} contentContainerStyle={styles.hidden}>
        <HiddenSession session={session} />
      </PageScroll>
    );
  }
  return <SessionScope value={scope}>{children}</SessionScope>;
};

const styles = StyleSheet.create({hidden: {flexGrow: 1}});
