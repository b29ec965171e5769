import { computeBearingDeg } from '../../../src/domain/geodesy/greatCircle';

export function toLatLon([lon, lat]) {
  return { lat, lon };
}

export function findGeometry(features, kind) {
  return features.find(({ properties }) => properties.kind === kind)?.geometry;
}

/** The bearing from the apex of the heading sector to the middle of its arc. */
export function measureSectorBearingDeg(features) {
  const [ring] = findGeometry(features, 'heading').coordinates;
  const [apex, arcStart, arcEnd] = [ring[0], ring[1], ring.at(-2)].map(
    toLatLon,
  );
  return computeBearingDeg(apex, {
    lat: (arcStart.lat + arcEnd.lat) / 2,
    lon: (arcStart.lon + arcEnd.lon) / 2,
  });
}
