import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

export const createViewCapture = () => ({
  /** Renders `view` to a temporary JPEG file of the given size. Returns `{ uri, mimeType }`. */
  async captureView(view, { widthPx, heightPx }) {
    // iOS takes the size in points and returns a path. Android takes pixels and returns a file URI.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    return { uri: isIos ? `file://${location}` : location, mimeType: 'image/jpeg' };
  },
});
