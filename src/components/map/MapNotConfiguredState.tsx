import { EmptyState } from '../EmptyState';

export function MapNotConfiguredState() {
  return (
    <EmptyState
      icon="map-marker-off-outline"
      tone="warning"
      title="Maps are not set up"
      message="This copy of the app was built without a Mapbox token. Recording, waypoints and routes still work."
    />
  );
}
