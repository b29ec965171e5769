import { useEffect } from 'react';
import type { SharedResource } from '../stores/SharedResource';
import { useIsScreenActive } from './useIsScreenActive';

/** Holds a resource, such as `device.keepAwake`, while the screen is active. */
export function useSharedResource(resource: SharedResource): void {
  const isActive = useIsScreenActive();

  useEffect(
    () => (isActive ? resource.acquire() : undefined),
    [isActive, resource],
  );
}
