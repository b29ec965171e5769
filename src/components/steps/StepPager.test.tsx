import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';

const PAGE_WIDTH = 390;

function scrollPager(x) {
  fireEvent.scroll(screen.UNSAFE_getByProps({ pagingEnabled: true }), {
    nativeEvent: { contentOffset: { x, y: 0 } },
  });
}

beforeEach(async () => {
  await renderApp({ route: 'KnotGuide', params: { knotId: 'bowline' } });
  fireEvent(screen.getByRole('progressbar'), 'layout', {
    nativeEvent: { layout: { width: PAGE_WIDTH, height: 600 } },
  });
  jest.clearAllMocks();
});

it('changes the step when a swipe settles', () => {
  scrollPager(PAGE_WIDTH);

  expect(screen.getByText('Step 2 of 5')).toBeVisible();
});

it('keeps the step during a swipe', () => {
  scrollPager(0.7 * PAGE_WIDTH);

  expect(screen.getByText('Step 1 of 5')).toBeVisible();
});

it('does not call scrollTo after a swipe', () => {
  scrollPager(PAGE_WIDTH);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

it('scrolls to the step that a button selects', async () => {
  await pressButton(/^Next/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    x: PAGE_WIDTH,
    animated: false,
  });
});

it('announces the step that a button selects', async () => {
  await pressButton(/^Next/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Up through the loop\. /),
  );
});
