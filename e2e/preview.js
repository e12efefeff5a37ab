import { launchChromium, launchPreview } from '../dev/preview/launch';
import { serving, startFeedServer } from '../test/support/feedServer';

let browser, preview, context, server;

beforeAll(async () => {
  browser = await launchChromium();
  preview = await launchPreview();
});

afterEach(async () => {
  await context?.close();
  server?.stop();
});

afterAll(async () => {
  preview?.stop();
  await browser?.close();
});

/** The browser logs a failed request by itself. That is no warning of ours. */
function passOnWarning(message) {
  const isWarning = ['warning', 'error'].includes(message.type());
  if (isWarning && !message.text().startsWith('Failed to load resource')) {
    console.warn(message.text());
  }
}

/** A fresh install, with the real axios client on a server that has this feed. */
export async function openPreview(feed, width = 390) {
  server = await startFeedServer(serving(feed));
  context = await browser.newContext({
    locale: 'en-GB',
    viewport: { width, height: 844 },
  });
  const page = await context.newPage();
  page.on('console', passOnWarning);
  page.on('pageerror', console.error);
  await page.goto(`${preview.url}?feed=${server.url}`, { timeout: 180_000 });
  await page.getByText('Download results').waitFor();
  return { page, server };
}

export async function openAndDownload(feed, width) {
  const opened = await openPreview(feed, width);
  await opened.page.getByText('Download results').click();
  await opened.page.getByTestId(/-row$/).first().waitFor();
  await opened.page.evaluate('document.fonts.ready');
  return opened;
}
