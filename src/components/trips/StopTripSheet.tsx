import { useStores } from '../../hooks/useStores';
import type { StopResult } from '../../stores/trips/TripRecordingStore';
import type { Tone } from '../../theme/colors';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../sheets/Sheet';
import { showToast } from '../ToastHost';

const RESULT_TOASTS: Record<StopResult, { message: string; tone: Tone }> = {
  saved: { message: 'Trip saved', tone: 'success' },
  retrying: {
    message:
      'The trip is not saved yet. Free some storage and keep the app open.',
    tone: 'danger',
  },
  empty: {
    message: 'GPS recorded no position, so there was no trip to save.',
    tone: 'warning',
  },
};

export function StopTripSheet(visibilityProps: SheetVisibilityProps) {
  const { recording } = useStores();

  async function handleConfirm(): Promise<void> {
    const { message, tone } = RESULT_TOASTS[await recording.stopTrip()];
    showToast(message, tone);
  }

  return (
    <ConfirmSheet
      title="Finish this trip?"
      message="Your trail is saved on this phone. You can still retrace or export it afterwards."
      confirmLabel="Save trip"
      cancelLabel="Keep going"
      onConfirm={handleConfirm}
      {...visibilityProps}
    />
  );
}
