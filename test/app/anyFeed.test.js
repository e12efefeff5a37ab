import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import {
  expand,
  launchAndDownload,
  listed,
  pin,
  restart,
} from '../support/app';
import { anyAlteredFeed } from '../support/arbitraries';
import { feed, finisher } from '../support/builders';

test('a feed with any one value altered is drawn, or called damaged', () =>
  fc.assert(
    fc.asyncProperty(anyAlteredFeed, async text => {
      await launchAndDownload(text);
      for (const id of listed()) {
        await expand(id);
      }

      expect(
        screen.getByText(/^Last downloaded|^Results data is damaged/),
      ).toBeVisible();
      expect(screen.queryByText(/NaN|undefined|Infinity/)).toBeNull();
      screen.unmount();
    }),
    { numRuns: 100 },
  ));

test.each(['__proto__', 'constructor'])(
  'a team with the id %s is pinned like any other',
  async id => {
    const phone = await launchAndDownload(feed(finisher(id)));
    await pin(id);
    await restart(phone);

    expect(listed()).toEqual([`pinned ${id}`, id]);
  },
);
