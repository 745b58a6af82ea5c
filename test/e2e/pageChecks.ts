// Measures the rendered app. The scripts are strings because they run in the page.

import axe from 'axe-core';
import type { Page } from 'playwright-core';

const FIND_VISIBLE = `selector => [...document.querySelectorAll('#app :is(' + selector + ')')]
  .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))`;
const DESCRIBE = `element => element.getAttribute('aria-label') ?? element.textContent`;
const CONTROLS = 'input, [role=button], [role=radio], [role=switch], [role=tab]';

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(`(${FIND_VISIBLE})('${CONTROLS}')
    .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 48)
    .map(${DESCRIBE})`);
}

/** Finds what reaches past the screen's sides, and figures that an ellipsis cuts short. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(`(${FIND_VISIBLE})('div, input')
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      const isFigure = getComputedStyle(element).fontVariantNumeric === 'tabular-nums';
      return left < -1 || right > innerWidth + 1 || (isFigure && element.scrollWidth > element.clientWidth + 1);
    })
    .map(${DESCRIBE})`);
}

export function getControlPositions(page: Page): Promise<number[][]> {
  return page.evaluate(`(${FIND_VISIBLE})('${CONTROLS}')
    .map(element => element.getBoundingClientRect())
    .map(({ x, y }) => [x, y])`);
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run('#app')`);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
}
