import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotos } from '../photos.js';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const photos = createPhotos({ createId: () => 'new' });
const pickedFile = new File(Paths.cache, 'picked.heic');

/** Makes the manipulator decode an image of `size`, and returns its context. */
function mockDecodedImage(size) {
  async function saveAsync({ format }) {
    const encodedFile = new File(Paths.cache, 'encoded');
    await encodedFile.write(`encoded as ${format}`);
    return { uri: encodedFile.uri };
  }
  const context = {
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release() {} })),
    resize: jest.fn(() => context),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(async () => {
  await photos.deletePhoto('photos/new.jpg');
  await pickedFile.write('original with a location');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickedFile.uri }],
  });
  mockDecodedImage({ width: 800, height: 600 });
});

test('returns a path relative to the documents directory', async () => {
  expect(await photos.pickPhoto('library')).toEqual({
    status: 'picked',
    localPhotoPath: 'photos/new.jpg',
  });
});

test('stores the encoded JPEG, not the original', async () => {
  const { localPhotoPath } = await photos.pickPhoto('library');
  expect(await new File(photos.getUri(localPhotoPath)).text()).toBe('encoded as jpeg');
});

test('deletes the picker’s copy', async () => {
  await photos.pickPhoto('library');
  expect(pickedFile.exists).toBe(false);
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('resizes %j to %j', async (size, expectedSize) => {
  const context = mockDecodedImage(size);
  await photos.pickPhoto('library');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('reports a cancelled picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('stores no file when the image cannot be decoded', async () => {
  mockDecodedImage({}).renderAsync.mockRejectedValue(new Error('unsupported format'));
  await expect(photos.pickPhoto('library')).rejects.toThrow('unsupported format');
  expect(await photos.listPhotoPaths()).toEqual([]);
});

test('lists a downloaded photo', async () => {
  await photos.savePhotoBytes(new Uint8Array([0xff, 0xd8]));
  expect(await photos.listPhotoPaths()).toEqual(['photos/new.jpg']);
});
