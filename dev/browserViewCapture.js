import renderToCanvas from 'html2canvas-pro';

const MIME_TYPE = 'image/jpeg';

/** Renders like the phone: at the view's own size, without the transforms of its ancestors. */
export const createBrowserViewCapture = () => ({
  async captureView(element, { widthPx }) {
    const canvas = await renderToCanvas(element, {
      scale: widthPx / element.offsetWidth,
      logging: false,
      onclone: (clonedDocument, clonedElement) =>
        clonedDocument.body.replaceChildren(clonedElement),
    });
    return { uri: canvas.toDataURL(MIME_TYPE), mimeType: MIME_TYPE };
  },
});
