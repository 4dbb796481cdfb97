/** Runs in the page. Scales text as the system text size does, including AppText's limit. */
function enlargeText(fontScale) {
  const scaledElements = new WeakSet();

  function getScale(element) {
    const limitedElement = element.closest('[data-testid^="max-font-scale-"]');
    const maxScale = limitedElement
      ? Number(limitedElement.dataset.testid.split('-').at(-1))
      : fontScale;
    return Math.min(fontScale, maxScale);
  }

  function scaleElements() {
    for (const element of document.querySelectorAll('[style*="Figtree"], [style*="Fraunces"]')) {
      const { style } = element;
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      style.fontSize = `${parseFloat(style.fontSize) * getScale(element)}px`;
      style.lineHeight = `${parseFloat(style.lineHeight) * getScale(element)}px`;
    }
  }

  scaleElements();
  new MutationObserver(scaleElements).observe(document.body, { childList: true, subtree: true });
}

module.exports = { enlargeText };
