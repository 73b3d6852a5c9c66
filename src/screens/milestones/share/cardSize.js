import { PixelRatio } from 'react-native';

export const CARD_SIZE = { widthPx: 1080, heightPx: 1350 };

/** The card is laid out with one screen pixel per image pixel, so a capture is never upscaled. */
export const toPoints = (lengthPx) => lengthPx / PixelRatio.get();
