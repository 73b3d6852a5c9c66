import { useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../hooks/useServices.js';

/** A stored photo. Renders `fallback` when there is no `localPhotoPath` or its file is missing. */
export function Photo({ localPhotoPath, fallback = null, onError, ...imageProps }) {
  const { photos } = useServices();
  const [failedPath, setFailedPath] = useState(null);
  if (!localPhotoPath || localPhotoPath === failedPath) return fallback;

  function handleError() {
    setFailedPath(localPhotoPath);
    onError?.();
  }

  return (
    <Image source={{ uri: photos.getUri(localPhotoPath) }} onError={handleError} {...imageProps} />
  );
}
