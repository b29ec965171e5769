import { useStores } from '../../hooks/useStores';

/** On iOS the barometer needs motion access. Storm and turn-around alerts are notifications. */
export const OPTIONAL_PERMISSIONS = ['motion', 'notifications'] as const;

/** Returns a function that starts a trip. Only a refused location permission prevents it. */
export function useStartRecording(): () => Promise<void> {
  const { permissions, recording } = useStores();

  return async function startRecording() {
    await permissions.requestPermission('location');
    if (permissions.getStatus('location') !== 'granted') {
      return;
    }
    recording.startTrip();
    for (const kind of OPTIONAL_PERMISSIONS) {
      if (permissions.getStatus(kind) === 'notAsked') {
        await permissions.requestPermission(kind);
      }
    }
  };
}
