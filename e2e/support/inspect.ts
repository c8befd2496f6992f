import path from 'node:path';
import axe from 'axe-core';
import { mapsDrawn } from './map';
import { expect } from './test';

const TOUCH_PT = 44;
const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. */
async function findFaults([tags, touchPt]) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
  );

  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 60);
  const inView = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];
  const controls = inView(`a, button, input, textarea, ${roles.map((role) => `[role=${role}]`)}`);
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    const isInSentence = getComputedStyle(control).display === 'inline';
    if (!isInSentence && Math.round(Math.min(width, height)) < touchPt)
      faults.push(`small target, ${width} × ${height}: ${nameOf(control)}`);
  }

  // React Native for Web clips at the screen's edge, so the page itself never scrolls sideways. It sets `dir` on all text.
  for (const element of new Set([...controls, ...inView('[dir]')])) {
    const { left, right } = element.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`overflows sideways: ${nameOf(element)}`);
  }
  return faults;
}

/** The axe-core violations, small targets and sideways overflows of the screen in front. */
export async function faultsOf(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(findFaults, [WCAG_A_AND_AA, TOUCH_PT]);
}

/** Runs in the page. A browser has no text size setting, so each text grows by what its own props allow on a phone. */
function enlargeText() {
  const rules = [...document.querySelectorAll('[dir], input, textarea')].flatMap((element, i) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    const props = {};
    for (let depth = 0; fiber && depth < 8; depth++, fiber = fiber.return)
      for (const name of ['allowFontScaling', 'maxFontSizeMultiplier'])
        props[name] ??= fiber.memoizedProps?.[name];
    if (props.allowFontScaling === false) return [];
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (size) => `calc(${size} * ${props.maxFontSizeMultiplier ?? 2}) !important`;
    element.dataset.text = i;
    return `[data-text="${i}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`;
  });
  return document.head.appendChild(
    Object.assign(document.createElement('style'), { textContent: rules.join('') }),
  );
}

/** Waits for `landmark`, then expects no fault. `SCREENSHOTS=folder` saves pictures, also with the largest text. */
export async function inspect(page, name, landmark) {
  await expect(landmark.first(), name).toBeVisible();
  // A screen that is still fading in or being laid out is looked at again.
  await expect.soft.poll(() => faultsOf(page), name).toEqual([]);
  if (!process.env.SCREENSHOTS) return;
  const { width } = page.viewportSize();
  const save = (folder) =>
    page.screenshot({ path: path.join(process.env.SCREENSHOTS, folder, `${name}.png`) });
  await mapsDrawn(page);
  await save(`${width}`);
  const style = await page.evaluateHandle(enlargeText);
  await save(`${width}-large`);
  await style.evaluate((element) => element.remove());
}
