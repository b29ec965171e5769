import { action, makeObservable, observable, observableRef } from 'mobx';
import { parseGpx } from '../../domain/gpx/parseGpx';
import type { PickedDocument } from '../../services/DocumentPicker';
import { toRecordsByKey } from '../../storage/CollectionRepository';
import {
  getRouteKey,
  ROUTE_COLLECTION,
  type Route,
} from '../../storage/records/route';
import { WAYPOINT_COLLECTION } from '../../storage/records/waypoint';
import { logError } from '../../utils/logError';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { AppStores } from '../AppStores';
import { createImportPlan, type ImportPlan } from './createImportPlan';
import { GpxImportError, MAX_FILE_BYTES } from './GpxImportError';

export type GpxImportState =
  | { phase: 'idle' }
  | { phase: 'reading'; fileName: string }
  | { phase: 'failed'; error: unknown }
  | { phase: 'preview'; plan: ImportPlan; didSaveFail: boolean }
  | { phase: 'saving'; fileName: string }
  | { phase: 'saved'; routes: Route[]; waypointCount: number };

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'pointChunks' | 'waypoints' | 'routes'
>;

/** Takes one GPX file from the document picker to storage. */
export class GpxImportStore {
  state: GpxImportState = { phase: 'idle' };
  /** A whole number, for the `reading` and `saving` phases. */
  progressPct = 0;
  private abortController: AbortController | null = null;

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'setState' | 'setProgress'>(this, {
      state: observableRef,
      progressPct: observable,
      setState: action,
      setProgress: action,
    });
  }

  /** Opens the picker and reads the file. It saves nothing and never rejects. */
  async chooseFile(): Promise<void> {
    if (this.state.phase === 'reading' || this.state.phase === 'saving') {
      return;
    }
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    let file: PickedDocument | null = null;
    try {
      file = await this.stores.services.documentPicker.pickDocument();
      if (file !== null && !signal.aborted) {
        await this.previewFile(file, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        logError('Reading a GPX file', error);
        this.setState({ phase: 'failed', error });
      }
    } finally {
      file?.release();
    }
  }

  /** Saves all of the preview or none of it. Resolves with false if a write fails. */
  async savePreview(): Promise<boolean> {
    if (this.state.phase !== 'preview') {
      throw new Error(`phase must be preview, received ${this.state.phase}`);
    }
    const { plan } = this.state;
    const { database, pointChunks } = this.stores;
    this.setState({ phase: 'saving', fileName: plan.fileName });
    try {
      await pointChunks.runImport(() => this.writePlan(plan));
    } catch (error) {
      logError('Saving a GPX import', error);
      this.setState({ phase: 'preview', plan, didSaveFail: true });
      return false;
    }
    await database.reloadRepositories();
    this.setState({
      phase: 'saved',
      routes: plan.newRoutes.map(({ route }) => route),
      waypointCount: plan.newWaypoints.length,
    });
    return true;
  }

  /** Stops reading and discards the preview. A save that has started continues. */
  resetImport(): void {
    if (this.state.phase !== 'saving') {
      this.abortController?.abort();
      this.setState({ phase: 'idle' });
    }
  }

  private async previewFile(
    file: PickedDocument,
    signal: AbortSignal,
  ): Promise<void> {
    const { name, sizeBytes } = file;
    if (sizeBytes > MAX_FILE_BYTES) {
      throw new GpxImportError('tooLarge', sizeBytes);
    }
    this.setState({ phase: 'reading', fileName: name });
    const timeSlicer = new TimeSlicer();
    const gpx = await parseGpx(file.readChunks(), {
      signal,
      timeSlicer,
      // GPX is nearly all ASCII, so characters approximate bytes.
      onProgress: (parsedLength) => this.setProgress(parsedLength / sizeBytes),
    });
    const plan = await createImportPlan(gpx, name, this.stores, timeSlicer);
    if (!signal.aborted) {
      this.setState({ phase: 'preview', plan, didSaveFail: false });
    }
  }

  /** The last write is one transaction, so a kill before it leaves only orphaned chunks. */
  private async writePlan(plan: ImportPlan): Promise<void> {
    const { database, pointChunks } = this.stores;
    const routes = plan.newRoutes.map(({ route }) => route);
    const chunkCount = routes.reduce((sum, route) => sum + route.chunkCount, 0);
    let writtenChunkCount = 0;
    for (const { route, points } of plan.newRoutes) {
      await pointChunks.writePoints(getRouteKey(route.id), points, () => {
        writtenChunkCount += 1;
        this.setProgress(writtenChunkCount / chunkCount);
      });
    }
    await database.saveRecordsOrThrow({
      ...toRecordsByKey(ROUTE_COLLECTION, routes),
      ...toRecordsByKey(WAYPOINT_COLLECTION, plan.newWaypoints),
    });
  }

  private setState(state: GpxImportState): void {
    this.state = state;
    this.progressPct = 0;
  }

  private setProgress(fraction: number): void {
    this.progressPct = Math.min(100, Math.round(100 * fraction));
  }
}
