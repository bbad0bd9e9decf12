import { Image } from 'expo-image';
import { useMemo } from 'react';
import { getFileSource } from '../services/getFileSource';

/** A stored photo, cached on disk. A full-size photo loads over the container's background. */
export function RemoteImage({ fileKey, isThumbnail, label = '', ...props }) {
  const source = useMemo(() => getFileSource(fileKey, { isThumbnail }), [fileKey, isThumbnail]);
  return (
    <Image
      source={source}
      recyclingKey={fileKey}
      accessibilityLabel={label}
      contentFit="cover"
      transition={150}
      {...props}
    />
  );
}
