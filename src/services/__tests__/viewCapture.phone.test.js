import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from '../viewCapture.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { nativeTag: 7 };
const SIZE = { widthPx: 1080, heightPx: 1350 };

beforeEach(() => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/tmp/card.jpg', android: 'file:///tmp/card.jpg' }),
  );
});

test.each([
  [2, { width: 540, height: 675 }],
  [3, { width: 360, height: 450 }],
])('requests 1080 × 1350 pixels at pixel ratio %i', async (pixelRatio, sizeInPoints) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const expectedSize = Platform.select({
    ios: sizeInPoints,
    android: { width: 1080, height: 1350 },
  });

  await createViewCapture().captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    VIEW,
    expect.objectContaining({ format: 'jpg', ...expectedSize }),
  );
});

test('returns a file URI with its MIME type', async () => {
  const capture = await createViewCapture().captureView(VIEW, SIZE);

  expect(capture).toEqual({ uri: 'file:///tmp/card.jpg', mimeType: 'image/jpeg' });
});
