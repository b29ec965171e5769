import { reaction } from 'mobx';
import { launchStores } from '../../test/support/launchStores';

describe('TimeStore', () => {
  it.each([
    { isForeground: true, expectedCallCount: 3 },
    { isForeground: false, expectedCallCount: 0 },
  ])(
    'notifies $expectedCallCount times in 3 s when isForeground is $isForeground',
    async ({ isForeground, expectedCallCount }) => {
      const { services, stores } = await launchStores();
      services.lifecycle.setForeground(isForeground);
      const listener = jest.fn();
      reaction(() => stores.time.nowMs, listener);

      await services.clock.advanceBy(3000);

      expect(listener).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
