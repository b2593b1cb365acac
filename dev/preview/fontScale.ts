import { Dimensions, Text, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

function findTextProps(fiber: Fiber | null): TextProps {
  if (!fiber) {
    return {};
  }
  return fiber.type === Text
    ? fiber.memoizedProps
    : findTextProps(fiber.return);
}

/** react-native-web drops the scaling props, so they are read from the element's React fiber. */
function getTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  return findTextProps(fiberEntry?.[1] ?? null);
}

function calculateTextStyle(element: HTMLElement, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier } =
    getTextProps(element);
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale)
    : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: `calc(${fontSize} * ${scale})`,
    lineHeight: `calc(${lineHeight} * ${scale})`,
  };
}

/** Emulates the phone's text size setting for text that mounts from now on. adjustsFontSizeToFit has no effect. */
export function setFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = dimension =>
    Object.assign(getDimensions(dimension), { fontScale });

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
