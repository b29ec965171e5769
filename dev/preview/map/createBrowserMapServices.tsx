import 'maplibre-gl/dist/maplibre-gl.css';
import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { AppText } from '../../../src/components/AppText';
import type { MapViewProps } from '../../../src/services/MapViewProps';
import { FontScaleLimit } from '../../../src/theme/FontScaleLimit';
import { SPACING } from '../../../src/theme/metrics';
import type { FakeServices } from '../../fakes/createFakeServices';
import { BrowserMapRenderer } from './BrowserMapRenderer';
import { BrowserTileStore } from './BrowserTileStore';
import { registerTerrainProtocol } from './terrainStyle';
import { getTileBounds } from './terrainTileSet';

/** A MapLibre map of the bundled terrain. A tile is served while online, or when a complete pack has it. */
export function createBrowserMapServices(fakes: FakeServices) {
  const { clock, network } = fakes;
  const tiles = new BrowserTileStore(clock);
  setWorkerUrl(workerUrl);
  registerTerrainProtocol(
    (tile) => network.isOnline || tiles.hasTile(getTileBounds(tile), tile.zoom),
  );

  function BrowserMapView(props: MapViewProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const rendererRef = useRef<BrowserMapRenderer>(null);
    const [initialProps] = useState(props);

    useLayoutEffect(() => {
      if (containerRef.current === null) {
        return undefined;
      }
      const renderer = new BrowserMapRenderer(
        containerRef.current,
        initialProps,
      );
      rendererRef.current = renderer;
      const subscriptions = [network, tiles.coverageChanges].map((source) =>
        source.subscribe(() => renderer.reloadTiles()),
      );
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        renderer.removeMap();
      };
    }, [initialProps]);
    useEffect(() => rendererRef.current?.updateProps(props));
    useImperativeHandle(
      props.ref,
      () => ({
        moveCamera: (changes, durationMs) =>
          rendererRef.current?.moveCamera(changes, durationMs),
      }),
      [],
    );

    return (
      <>
        <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
        <FontScaleLimit maxFontScale={0.8}>
          <AppText
            variant="caption"
            style={{
              position: 'absolute',
              left: SPACING.md,
              bottom: props.attributionBottomPx,
            }}
          >
            Terrain: Matplotlib sample data
          </AppText>
        </FontScaleLimit>
      </>
    );
  }

  return { tiles, MapView: Object.assign(BrowserMapView, fakes.MapView) };
}
