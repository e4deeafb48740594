import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 450;
const LAYOUT_SETTLE_MS = 200;

const PHONES = [
  { name: '360x640', width: 360, height: 640, top: 24, bottom: 0, textScale: 1 },
  { name: '430x932', width: 430, height: 932, top: 59, bottom: 34, textScale: 1 },
  { name: '360x640-large-text', width: 360, height: 640, top: 24, bottom: 0, textScale: 1.5 },
  { name: '390x844', width: 390, height: 844, top: 47, bottom: 34, textScale: 1 },
].filter(({ name }) => name === (process.env.SCREENSHOT_PHONE ?? name));

/** Browsers have no font scale, so this resizes each text element. A scale of 1 restores them. */
function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  // react-native-web drops `maxFontSizeMultiplier`, so it is read from the component's props.
  function getMaxScale(element: HTMLElement) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return scale;
  }
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto], [dir=auto] span, input, textarea',
  );
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, getMaxScale(element));
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
  document.head.appendChild(style).textContent = rules.join('\n');
}

/** Returns the names of the visible controls that are smaller than 44 points. */
function findSmallTargets() {
  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  const controls = document.querySelectorAll<HTMLElement>(
    roles.map((role) => `[role=${role}]`).join(),
  );
  return [...controls]
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Saves the current state to screenshots/<phone>/<name>.png, and checks its accessibility. */
export async function captureScreenshots(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  await page.addStyleTag({ content: '#test-logins, #mailed-code { display: none !important; }' });
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const { name: phoneName, width, height, top, bottom, textScale } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${phoneName}/${name}.png` });
    expect.soft(await page.evaluate(findSmallTargets), `${phoneName}/${name}`).toEqual([]);
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousFindings).toEqual([]);
}
