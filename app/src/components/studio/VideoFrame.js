import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {addressOf} from '../../services/api';
import {colours} from '../../theme';

// iOS may put its own caption setting before a track's `default`, so that track is switched on here.
const WATCH_VIDEO = `
  var video = document.querySelector('video');
  var chosen = video.querySelector('track[default]');
  if (chosen) chosen.track.mode = 'showing';
  var tell = message => window.ReactNativeWebView.postMessage(String(message));
  video.ontimeupdate = () => tell(video.ended ? 0 : video.currentTime);
  video.onerror = () => tell('failed');
  if (video.error) video.onerror();
  true;`;

/** Shows a `playerPage`. It is given the backend's origin, from which alone subtitles can be read. */
export const VideoFrame = ({html, title, onProgress, onFail}) => (
  <WebView
    testID="video-frame"
    accessibilityLabel={title}
    source={{html, baseUrl: addressOf('')}}
    injectedJavaScript={WATCH_VIDEO}
    onMessage={({nativeEvent: {data}}) => (data === 'failed' ? onFail() : onProgress(Number(data)))}
    onError={onFail}
    onRenderProcessGone={onFail}
    onContentProcessDidTerminate={onFail}
    allowsFullscreenVideo
    allowsInlineMediaPlayback
    mediaPlaybackRequiresUserAction={false}
    scrollEnabled={false}
    style={styles.frame}
  />
);

const styles = StyleSheet.create({frame: {backgroundColor: colours.shell}});
