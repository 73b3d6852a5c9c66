/**
 * Runs in the page and imitates a phone's text size setting, which react-native-web lacks.
 * Like React Native, it respects each element's `maxFontSizeMultiplier` and `allowFontScaling`.
 */
export function applyFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) fiber = fiber.return;
    const props = fiber?.memoizedProps;
    if (!props || props.allowFontScaling === false) return 1;
    return Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  }

  function scaleElement(element) {
    if (scaledElements.has(element)) return;
    scaledElements.add(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }

  const scaleAllText = () =>
    document.querySelectorAll('[dir=auto], div[dir] > span').forEach(scaleElement);
  new MutationObserver(scaleAllText).observe(document, { childList: true, subtree: true });
}
