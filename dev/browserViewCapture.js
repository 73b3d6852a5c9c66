const MIME_TYPE = 'image/jpeg';

/** Renders like the phone: at the view's own size, without the transforms of its ancestors. */
export const createBrowserViewCapture = () => ({
  async captureView(element, { widthPx }) {
    const { default: renderToCanvas } = await import('html2canvas-pro');
    const canvas = await renderToCanvas(element, {
      scale: widthPx / element.offsetWidth,
      logging: false,
      onclone: (clonedDocument, clonedElement) =>
        clonedDocument.body.replaceChildren(clonedElement),
    });
    return { uri: canvas.toDataURL(MIME_TYPE), mimeType: MIME_TYPE };
  },
});
