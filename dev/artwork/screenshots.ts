// Draws the README's picture from the preview and the sample race.
import type { Browser } from 'playwright-core';
import { launchChromium, launchPreview } from '../preview/launch';

const PHONE = { width: 390, height: 800 };
const GAP = 20;

async function tour(browser: Browser, url: string): Promise<Buffer[]> {
  const page = await browser.newPage({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
  });
  const tap = (id: string | RegExp) => page.getByTestId(id).first().click();
  const choose = (id: string, label: string) =>
    page.getByTestId(`${id}-picker`).selectOption({ label });
  const shots: Buffer[] = [];
  const shoot = async () => shots.push(await page.screenshot());

  await page.clock.setFixedTime('2026-06-06T12:05:00Z');
  await page.goto(`${url}?scenario=live`);
  await page.getByText('Download results').waitFor();
  await shoot();

  await tap('results-download-button');
  await page.getByRole('searchbox').fill('henek');
  await tap(/-pin$/);
  await tap('results-clear-button');
  await tap('results-refresh-button');
  await page.getByText(/^\+\d checkpoint/).waitFor();
  await shoot();

  await tap('tab-settings');
  await choose('settings-theme', 'Dark');
  await choose('settings-language', 'Čeština');
  await tap('tab-results');
  await choose('results-race', '2025 Summer');
  await choose('results-route', 'Short route');
  await choose('results-category', 'Mixed pairs');
  await page.getByLabel(/^1\. místo/).click();
  await page
    .getByTestId('results-place-chart')
    .evaluate(chart => chart.scrollIntoView(false));
  await shoot();

  await tap('tab-settings');
  await shoot();
  return shots;
}

async function saveSideBySide(browser: Browser, shots: Buffer[]) {
  const width = shots.length * (PHONE.width + GAP) + GAP;
  const page = await browser.newPage({
    viewport: { width, height: PHONE.height + 2 * GAP },
  });
  const images = shots.map(
    shot => `<img src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #8a9199 }
      img { border-radius: 24px }
    </style>
    ${images.join('')}`);
  await page.screenshot({ path: 'docs/screens.png' });
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  const preview = await launchPreview();
  try {
    await saveSideBySide(browser, await tour(browser, preview.url));
  } finally {
    preview.stop();
    await browser.close();
  }
}

main();
