import {
  feed,
  finisher,
  member,
  solo,
  steadyField,
  team,
} from '../test/support/builders';
import { serving } from '../test/support/feedServer';
import { openAndDownload, openPreview } from './preview';

const twoTeams = feed(finisher('Ace', 4000), finisher('Bee', 5000));

test('no request is made before the tap, and one after it', async () => {
  const { page, server } = await openPreview(twoTeams);
  await page.waitForLoadState('networkidle');
  expect(server.requests).toHaveLength(0);

  await page.getByText('Download results').click();
  await page.getByTestId('results-team-Ace-row').waitFor();
  expect(server.requests).toHaveLength(1);
});

test('download, pin, restart and browse, with the server down', async () => {
  const { page, server } = await openAndDownload(twoTeams);
  await page.getByLabel('Pin Bee').click();
  // Writes keep their order, so once a refresh shows, the pin is stored too.
  server.answer = serving(feed(finisher('Cub', 3000), finisher('Bee', 5000)));
  await page.getByLabel('Refresh results').click();
  await page.getByTestId('results-team-Cub-row').waitFor();
  server.stop();
  await page.reload();

  await page.getByRole('searchbox').fill('BEE');
  await page.getByTestId('results-pinned-Bee-button').click();
  expect(await page.getByTestId('results-overall-rank').innerText()).toMatch(
    '2 of 2',
  );
});

test('a failed refresh keeps the list, under the offline banner', async () => {
  const { page, server } = await openAndDownload(twoTeams);
  server.stop();
  await page.getByLabel('Refresh results').click();

  expect(await page.getByRole('alert').innerText()).toMatch(
    'Offline – showing data from',
  );
  expect(await page.getByTestId(/-row$/).count()).toBe(2);
});

describe('in a long list,', () => {
  async function scrolledBy(pixels) {
    const { page } = await openAndDownload(feed(...steadyField(300)));
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, pixels);
    return page;
  }

  test.each([
    ['at the top', 0, 'Steady 3'],
    ['far down', 5000, 'Steady 58'],
  ])(
    'a pin %s does not move the row under the finger',
    async (_, pixels, id) => {
      const pin = (await scrolledBy(pixels)).getByTestId(
        `results-team-${id}-pin`,
      );
      await pin.hover();
      const before = await pin.boundingBox();
      await pin.click();
      await pin.hover();

      expect(Math.abs((await pin.boundingBox()).y - before.y)).toBeLessThan(2);
    },
  );

  test('clearing a search shows the top, with the team just pinned in it', async () => {
    const page = await scrolledBy(0);
    await page.getByRole('searchbox').fill('steady 200');
    await page.getByLabel('Pin Steady 200').click();
    await page.getByLabel('Clear search').click();
    const list = page.getByTestId('results-team-list');

    expect(await list.evaluate(element => element.scrollTop)).toBe(0);
  });

  test('a search shows the top', async () => {
    const page = await scrolledBy(5000);
    await page.getByTestId('results-team-Steady 58-row').waitFor();
    await page.getByRole('searchbox').fill('steady');

    const first = await page
      .getByTestId('results-team-Steady 0-row')
      .boundingBox();
    const list = await page.getByTestId('results-team-list').boundingBox();
    expect(first.y).toBe(list.y);
  });
});

describe('at 320 pt, with 60-character names and six members,', () => {
  const longName = `${'W'.repeat(29)} ${'M'.repeat(30)}`;
  const six = Array(6).fill(
    member('FIN', [90_000, 180_000, 270_000, 360_000], longName),
  );
  const crowded = feed(
    team('Six', six, { name: longName, rankOverall: 2888 }),
    solo('Running', 'RUN', [90_000]),
  );

  /** A figure is whole if it takes one line, and stays inside its own box. */
  function brokenFigures(elements) {
    return elements
      .filter(element => {
        const text = document.createRange();
        text.selectNodeContents(element);
        const line = text.getBoundingClientRect();
        const box = element.parentElement.getBoundingClientRect();
        return (
          text.getClientRects().length > 1 ||
          line.left < box.left - 1 ||
          line.right > box.right + 1
        );
      })
      .map(element => element.textContent);
  }

  // The browser has no text size, so 200% is half the width. That is harsher
  // than a phone, where the margins do not grow with the text.
  test.each([100, 200])(
    'no time or rank is cut off at %s%% text',
    async size => {
      const { page } = await openAndDownload(crowded, (320 * 100) / size);
      await page.getByTestId('results-team-Six-button').click();
      const figures = page.getByText(/^\+?[\d:,]+$/);

      expect(await figures.count()).toBeGreaterThan(48);
      expect(await figures.evaluateAll(brokenFigures)).toEqual([]);
    },
  );

  test.each(['results', 'settings'])(
    'every control on %s is 44 pt or more',
    async tab => {
      const { page } = await openAndDownload(crowded, 320);
      await page.getByTestId(`tab-${tab}`).click();
      const sides = await page
        .locator(':is(a, button, input, select):visible')
        .evaluateAll(all =>
          all.flatMap(each => [each.offsetWidth, each.offsetHeight]),
        );

      expect(Math.min(...sides)).toBe(44);
    },
  );
});
