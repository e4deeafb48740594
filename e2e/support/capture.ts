import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 450;
const LAYOUT_SETTLE_MS = 200;

const PHONES = [
  { name: '360x640', width: 360, height: 640, top: 24, bottom: 0, textScale: 1 },
  { name: '430x932', width: 430, height: 932, top: 59, bottom: 34, textScale: 1 },
  { name: '360x640-large-text', width: 360, height: 640, top: 24, bottom: 0, textScale: 1.5 },
  { name: '390x844', width: 390, height: 844, top: 47, bottom: 34, textScale: 1 },
];

/** Browsers have no font scale, so this resizes each text element. A scale of 1 restores them. */
function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) {
    return;
  }
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir=auto], [dir=auto] span, input, textarea',
  );
  const rules = [...elements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = element.closest('[role=tablist]') ? 1.15 : scale;
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  const style = Object.assign(document.createElement('style'), { id: 'text-scale' });
  document.head.appendChild(style).textContent = rules.join('\n');
}

/** Saves the current state to screenshots/<phone>/<name>.png, and checks it with axe. */
export async function capture(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  await page.addStyleTag({ content: '#test-logins { display: none !important; }' });
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  for (const { name: phoneName, width, height, top, bottom, textScale } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
    await page.setViewportSize({ width, height });
    await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${phoneName}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousFindings).toEqual([]);
}
