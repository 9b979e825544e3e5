import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {checkBackend} from '../../services/backendWatch';
import {selectOnline} from '../../store/backend';
import {colours, space} from '../../theme';
import {EmptyState} from '../EmptyState';
import {PillButton} from '../PillButton';
import {playerPage} from './playerPage';
import {VideoFrame} from './VideoFrame';

/**
 * The video, or why it cannot play. One that has begun is left alone when the connection drops, as
 * it may have loaded enough to finish.
 */
export const EpisodePlayer = ({episode, title, language}) => {
  const {t} = useTranslation();
  const online = useSelector(selectOnline);
  const focused = useIsFocused();
  const reachedS = useRef(0);
  const [state, setState] = useState('offline');
  if (state === 'offline' && online) setState('playing');
  if (state === 'failed' && !online) setState('offline');

  const fail = () => {
    setState('failed');
    checkBackend();
  };

  return (
    <View aria-live="polite" style={[styles.stage, state === 'playing' && styles.picture]}>
      {state === 'playing' && focused && (
        <Video
          episode={episode}
          title={title}
          language={language}
          reachedS={reachedS}
          onFail={fail}
        />
      )}
      {state === 'offline' && (
        <EmptyState
          icon="offline"
          title={t('common.offlineTitle')}
          message={t('studio.offlineMessage')}
        />
      )}
      {state === 'failed' && (
        <EmptyState icon="info" title={t('studio.failedTitle')} message={t('studio.failedMessage')}>
          <PillButton label={t('common.retry')} onPress={() => setState('playing')} />
        </EmptyState>
      )}
    </View>
  );
};

/** Each page that is loaded, after a cut or a visit elsewhere, goes on from where the last one got. */
const Video = ({episode, title, language, reachedS, onFail}) => {
  const html = useMemo(
    () => playerPage(episode, {title, language, fromS: reachedS.current}),
    [episode, title, language, reachedS],
  );
  const noteProgress = seconds => {
    reachedS.current = seconds;
  };
  return <VideoFrame html={html} title={title} onProgress={noteProgress} onFail={onFail} />;
};

const styles = StyleSheet.create({
  stage: {backgroundColor: colours.shell},
  // Taller than the video, so that subtitles and controls have room under the action.
  picture: {width: '100%', aspectRatio: 4 / 3, paddingBottom: space.s},
});
