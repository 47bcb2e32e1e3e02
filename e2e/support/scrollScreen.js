import { expect } from '@playwright/test';

const SCROLL_INTERVAL_MS = 500;

/**
 * Scrolls the scroll view at the centre of the screen down by `distance`
 * pixels, and resolves with the distance that it moved.
 */
export const scrollScreen = (page, distance) =>
  page.evaluate(requestedDistance => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find(element => /auto|scroll/.test(getComputedStyle(element).overflowY));
    if (!scrollView) {
      throw new Error('No scroll view is at the centre of the screen');
    }
    const initialOffset = scrollView.scrollTop;
    scrollView.scrollTop += requestedDistance;
    return scrollView.scrollTop - initialOffset;
  }, distance);

/** A virtualized list grows as it scrolls, so this repeats until it stops moving. */
export const scrollToEnd = page =>
  expect
    .poll(() => scrollScreen(page, 100_000), {
      intervals: [SCROLL_INTERVAL_MS],
    })
    .toBe(0);
