import { useEffect, useEffectEvent, useState } from 'react';
import { fetchObjectUrl } from './fakeFileTransfer';

const VIDEO_STYLE = { flex: 1, minHeight: 0, width: '100%' };

/** A browser's video element cannot send a bearer token, so this downloads the whole file first. */
export function FakeVideoPlayer({ source, label, onError }) {
  const [objectUrl, setObjectUrl] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fetchObjectUrl(source).then(setObjectUrl, () => reportError());
  }, [source]);

  if (!objectUrl) return null;
  return (
    <video
      src={objectUrl}
      aria-label={label}
      autoPlay
      controls
      playsInline
      onError={onError}
      style={VIDEO_STYLE}
    />
  );
}
