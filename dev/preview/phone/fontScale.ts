import { Dimensions, type TextProps } from 'react-native';

/** react-native-web gives `Text` and `TextInput` a `dir` attribute. A nested `Text` is a span. */
const TEXT_SELECTOR = 'body [dir], span';
const SCALED_ATTRIBUTE = 'data-font-scaled';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the two props that limit scaling, so they are read from React's tree. */
function getMaxFontScale(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const maxFontScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
    if (maxFontScale) {
      return maxFontScale;
    }
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  const unscaledSizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledSizes) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/**
 * Simulates the phone's font size setting, which a browser lacks: `useWindowDimensions` reports
 * `fontScale`, and text grows linearly up to its `maxFontSizeMultiplier`.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  // `useWindowDimensions` needs the same object on each call, so the object is changed in place.
  Dimensions.get = dimension => Object.assign(getDimensions(dimension), { fontScale });

  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
