import type { Page } from '@playwright/test';

/** Runs in the page. */
function findClippedTexts(elements: HTMLElement[]) {
  function isInHorizontalScroller(element: HTMLElement | null) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function isOffScreen(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > window.innerWidth) && !isInHorizontalScroller(element);
  }

  function hasSplitWord(element: HTMLElement) {
    const range = document.createRange();
    const textNodes = [...element.childNodes].filter(node => node instanceof Text);
    return textNodes.some(node =>
      [...node.data.matchAll(/[\w,.]+/g)].some(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    );
  }

  function isTruncated(element: HTMLElement, text: string) {
    const isNumberOrButton = /\d/.test(text) || element.closest('button')?.ariaLabel === text;
    return isNumberOrButton && element.scrollWidth > element.clientWidth + 1;
  }

  return elements.flatMap(element => {
    const text = element instanceof HTMLInputElement ? element.value : element.innerText;
    return isOffScreen(element) || hasSplitWord(element) || isTruncated(element, text)
      ? [text]
      : [];
  });
}

/** Lists text that leaves the screen or breaks inside a word, and truncated numbers and buttons. */
export function listClippedTexts(page: Page) {
  return page
    .locator('body [dir]:not(:has(div))')
    .filter({ visible: true })
    .evaluateAll(findClippedTexts);
}
