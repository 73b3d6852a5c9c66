/** Opens the browser's file dialog. Resolves to the chosen Files, or to none when it is cancelled. */
export function pickBrowserFiles({ accept, multiple = false }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
