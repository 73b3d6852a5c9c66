import { useEffect } from 'react';
import { useAppStore } from './useAppStore.js';

/** Deletes the file of a form's photo when the form replaces it or closes without saving it. */
export function usePhotoRelease(localPhotoPath) {
  const releasePhotos = useAppStore('photoStore', (state) => state.releasePhotos);

  useEffect(() => {
    if (!localPhotoPath) return undefined;
    return () => {
      // The next launch deletes a file that cannot be deleted now.
      releasePhotos([localPhotoPath]).catch(() => {});
    };
  }, [localPhotoPath, releasePhotos]);
}
