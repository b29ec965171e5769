import { waitFor } from '@testing-library/react-native';
import { observer } from 'mobx-react-lite';
import { runInAct } from '../../test/support/renderApp';
import { renderInScreen } from '../../test/support/renderInScreen';
import { computeHeadingDeg } from '../domain/compass/attitude';
import { useHeading } from './useHeading';
import { useTrueAttitude } from './useTrueAttitude';

async function renderHooks() {
  const result = { renderCount: 0 };
  const { services } = await renderInScreen(
    observer(function Consumer() {
      result.renderCount++;
      result.headingDeg = useHeading();
      result.attitude = useTrueAttitude();
      return null;
    }),
  );
  const setHeading = (headingDeg) =>
    runInAct(() => {
      services.orientation.setAttitude({ headingDeg });
      return services.clock.advanceBy(2000);
    });
  return { services, result, setHeading };
}

describe('useHeading and useTrueAttitude', () => {
  it('follow the sensor without a render', async () => {
    const { services, result, setHeading } = await renderHooks();
    const initialRenderCount = result.renderCount;

    // Declination is 15° east in Seattle.
    await runInAct(() => services.location.emitFix({ lat: 47.6, lon: -122.3 }));
    await setHeading(40);
    await setHeading(90);

    await waitFor(() => expect(result.headingDeg.get()).toBeCloseTo(105, 0));
    expect(computeHeadingDeg(result.attitude.get())).toBeCloseTo(105, 0);
    expect(result.renderCount).toBe(initialRenderCount);
  });

  it('keep the heading continuous through north', async () => {
    const { result, setHeading } = await renderHooks();

    await setHeading(350);

    await waitFor(() => expect(result.headingDeg.get()).toBeCloseTo(-10));
  });

  it('release the sensor and the heading in the background', async () => {
    const { services, result } = await renderHooks();

    await runInAct(() => services.lifecycle.setForeground(false));

    expect(services.orientation.watchCount).toBe(0);
    expect(result.headingDeg.get()).toBeNull();
  });
});
