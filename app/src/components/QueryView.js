import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {MINUTE_MS} from '../constants/time';
import {useNow} from '../hooks/useNow';
import {formatAge} from '../i18n/dates';
import {selectOnline} from '../store/backend';
import {space} from '../theme';
import {EmptyState} from './EmptyState';
import {Notice} from './Notice';
import {PillButton} from './PillButton';
import {Spinner} from './Spinner';

const SLOW_AFTER_MS = 2000;

/**
 * Draws a query's answer with `children(data)`. With no answer it shows a spinner, or the error
 * with a retry. An answer that could not be refreshed, or not soon, comes with its age, unless
 * it is `ageless` because another QueryView on the page already tells that.
 */
export const QueryView = ({query, ageless = false, children}) => {
  if (query.data === undefined) return query.isError ? <Failure query={query} /> : <Spinner />;
  return (
    <>
      {!ageless && !query.isPlaceholderData && <CopyAge query={query} />}
      {children(query.data)}
    </>
  );
};

const Failure = ({query}) => {
  const {t} = useTranslation();
  const offline = query.error.status === 0;
  return (
    <EmptyState
      icon={offline ? 'offline' : 'info'}
      title={offline ? t('common.offlineTitle') : t('common.errorTitle')}
      message={offline ? t('common.offlineMessage') : t('common.errorMessage')}
    >
      <PillButton label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
};

const CopyAge = ({query: {isError, isFetching, dataUpdatedAt}}) => {
  const {t} = useTranslation();
  const online = useSelector(selectOnline);
  const [slow, setSlow] = useState(false);
  useNow(MINUTE_MS);

  useEffect(() => {
    if (!isFetching) return undefined;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching]);

  if (online && !isError && !slow) return null;
  const age = formatAge(Date.now() - dataUpdatedAt);
  const text = online ? t('common.savedCopy', {age}) : t('common.offlineCopy', {age});
  return <Notice icon="offline" text={text} style={styles.age} />;
};

const styles = StyleSheet.create({age: {marginHorizontal: space.gutter, marginVertical: space.xs}});
