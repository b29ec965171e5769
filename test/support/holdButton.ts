import { fireEvent, screen } from '@testing-library/react-native';
import { HOLD_DURATION_MS } from '../../src/hooks/useHoldGesture';
import { runInAct } from './renderApp';

export async function holdButton(name, clock, durationMs = HOLD_DURATION_MS) {
  const button = screen.getByRole('button', { name });
  await runInAct(() => fireEvent(button, 'pressIn'));
  await runInAct(() => clock.advanceBy(durationMs));
  await runInAct(() => fireEvent(button, 'pressOut'));
}
