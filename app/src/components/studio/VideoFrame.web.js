const FILL = {width: '100%', height: '100%', border: 0};

export const VideoFrame = ({html, title, onProgress, onFail}) => {
  const watchVideo = ({target}) => {
    const video = target.contentDocument.querySelector('video');
    video.ontimeupdate = () => onProgress(video.ended ? 0 : video.currentTime);
    video.onerror = onFail;
    if (video.error) onFail();
  };
  return <iframe title={title} srcDoc={html} allowFullScreen onLoad={watchVideo} style={FILL} />;
};
