import { setWindowFontScale } from './windowMetrics';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

function calculateTextStyle(element: HTMLElement, fontScale: number) {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  const isIcon = fontFamily.includes('Ionicons');
  const limitElement = element.closest<HTMLElement>('[data-max-font-scale]');
  const maxScale = Number(limitElement?.dataset.maxFontScale ?? fontScale);
  const scale = isIcon ? 1 : Math.min(fontScale, maxScale);
  return {
    fontSize: `calc(${fontSize} * ${scale})`,
    lineHeight: `calc(${lineHeight} * ${scale})`,
  };
}

/** Emulates the phone's text size setting for text that mounts from now on. adjustsFontSizeToFit has no effect. */
export function setFontScale(fontScale: number): void {
  setWindowFontScale(fontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ].filter(element => !scaledElements.has(element));
    const styles = elements.map(element =>
      calculateTextStyle(element, fontScale),
    );
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }).observe(document.body, { childList: true, subtree: true });
}
