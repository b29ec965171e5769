import { Profiler } from 'react';
import { SCREENS } from '../../../src/navigation/screens';
import { runInAct } from '../renderApp';

const SAMPLES_PER_SECOND = 30;

/** Sets the attitude, with a magnetic heading, and waits for the smoothing to settle. */
export function pointPhone({ clock, orientation }, angles) {
  return runInAct(() => {
    orientation.setAttitude(angles);
    return clock.advanceBy(2000);
  });
}

/** Turns the phone for one second, letting React commit after each sample. */
export async function sweepPhone({ clock, orientation }) {
  for (let index = 0; index < SAMPLES_PER_SECOND; index++) {
    await runInAct(async () => {
      await clock.advanceBy(33);
      orientation.setAttitude({
        headingDeg: orientation.angles.headingDeg + 2,
      });
    });
  }
}

/** Returns a mock that is called for each React commit in the screen of `route`. Call it before `renderApp`. */
export function spyOnCommits(route) {
  const onCommit = jest.fn();
  const Screen = SCREENS[route]();
  const ProfiledScreen = (props) => (
    <Profiler id={route} onRender={onCommit}>
      <Screen {...props} />
    </Profiler>
  );
  jest.spyOn(SCREENS, route).mockReturnValue(ProfiledScreen);
  return onCommit;
}
