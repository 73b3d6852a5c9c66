import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { fitPhotoSize } from '../domain/photoSize.js';

const PHOTO_DIRECTORY = 'photos';
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// The iOS container path changes on update, so a record holds a path relative to the documents.
const getFile = (localPhotoPath) => new File(Paths.document, localPhotoPath);
const getDirectory = () => new Directory(Paths.document, PHOTO_DIRECTORY);

function deleteFile(file) {
  if (file.exists) file.delete();
}

/** Decoding applies the EXIF orientation, and encoding writes no metadata such as the location. */
async function encodeJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const uprightImage = await context.renderAsync();
  const resizedImage = await context.resize(fitPhotoSize(uprightImage)).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const sharedObject of [resizedImage, uprightImage, context]) sharedObject.release();
  return new File(uri);
}

export function createPhotos({ createId }) {
  function createPhotoPath() {
    getDirectory().create({ idempotent: true });
    return `${PHOTO_DIRECTORY}/${createId()}.jpg`;
  }

  return {
    /**
     * `source` is 'library' or 'camera'. Resolves to `{ status: 'picked', localPhotoPath }`,
     * `{ status: 'cancelled' }` or `{ status: 'denied' }`.
     */
    async pickPhoto(source) {
      // The system photo picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
      if (canceled) return { status: 'cancelled' };

      try {
        const localPhotoPath = createPhotoPath();
        const jpegFile = await encodeJpeg(assets[0].uri);
        await jpegFile.move(getFile(localPhotoPath));
        return { status: 'picked', localPhotoPath };
      } finally {
        // The picker leaves its own copy, with the metadata, in the cache directory.
        deleteFile(new File(assets[0].uri));
      }
    },

    /** Stores a downloaded JPEG, given as a Uint8Array, and returns its `localPhotoPath`. */
    async savePhotoBytes(jpegBytes) {
      const localPhotoPath = createPhotoPath();
      await getFile(localPhotoPath).write(jpegBytes);
      return localPhotoPath;
    },

    getUri: (localPhotoPath) => getFile(localPhotoPath).uri,

    /** Returns the value for `FormData.append`. */
    createUploadPart: async (localPhotoPath) => ({
      uri: getFile(localPhotoPath).uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),

    async listPhotoPaths() {
      const directory = getDirectory();
      return directory.exists
        ? directory.list().map(({ name }) => `${PHOTO_DIRECTORY}/${name}`)
        : [];
    },

    deletePhoto: async (localPhotoPath) => deleteFile(getFile(localPhotoPath)),
  };
}
