import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../hooks/useServices.js';

/** Returns `{ isLoading, aspectRatio }`. `aspectRatio` is null without a readable photo file. */
export function usePhotoAspectRatio(localPhotoPath) {
  const { photos } = useServices();
  const [aspectRatiosByPath, setAspectRatiosByPath] = useState({});

  useEffect(() => {
    if (!localPhotoPath) return;
    const saveAspectRatio = (aspectRatio) =>
      setAspectRatiosByPath((previous) => ({ ...previous, [localPhotoPath]: aspectRatio }));
    Image.getSize(
      photos.getUri(localPhotoPath),
      (width, height) => saveAspectRatio(width / height),
      () => saveAspectRatio(null),
    );
  }, [localPhotoPath, photos]);

  return {
    isLoading: Boolean(localPhotoPath) && !(localPhotoPath in aspectRatiosByPath),
    aspectRatio: aspectRatiosByPath[localPhotoPath] ?? null,
  };
}
