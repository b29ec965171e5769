import { action, makeObservable, observable, observableRef } from 'mobx';
import type { PickedDocument } from '../../services/DocumentPicker';
import { BackupError } from '../../storage/backup/BackupError';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';
import { planRestore, type RestorePlan } from './planRestore';
import {
  restoreBackup,
  type RestoreDependencies,
  type RestoreSelection,
} from './restoreBackup';
import { assertNotAborted } from './TaskOptions';

/** A restore holds a temporary copy of the file as well as its records. */
const REQUIRED_SPACE_RATIO = 2;

export type RestoreState =
  | { phase: 'idle' }
  | { phase: 'checking'; fileName: string }
  | { phase: 'failed'; error: unknown }
  | {
      phase: 'preview';
      file: PickedDocument;
      plan: RestorePlan;
      didSaveFail: boolean;
    }
  | { phase: 'saving'; fileName: string }
  | { phase: 'saved'; plan: RestorePlan };

type Dependencies = RestoreDependencies & Pick<AppStores, 'services'>;

/** Takes one backup file from the document picker to storage. */
export class RestoreStore {
  state: RestoreState = { phase: 'idle' };
  /** A whole number, for the `checking` and `saving` phases. */
  progressPct = 0;
  selection: RestoreSelection = {
    includesSettings: true,
    includesMedicalId: true,
  };
  private abortController: AbortController | null = null;

  constructor(private readonly stores: Dependencies) {
    makeObservable<this, 'setState' | 'setProgress'>(this, {
      state: observableRef,
      progressPct: observable,
      selection: observableRef,
      updateSelection: action,
      setState: action,
      setProgress: action,
    });
  }

  /** Opens the picker and validates the file. It saves nothing and never rejects. */
  async chooseFile(): Promise<void> {
    if (this.state.phase === 'saving') {
      return;
    }
    this.resetRestore();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    let file: PickedDocument | null = null;
    try {
      file = await this.stores.services.documentPicker.pickDocument();
      if (file !== null) {
        await this.previewFile(file, signal);
      }
    } catch (error) {
      file?.release();
      if (!signal.aborted) {
        logError('Reading a backup file', error);
        this.setState({ phase: 'failed', error });
      }
    }
  }

  updateSelection(changes: Partial<RestoreSelection>): void {
    this.selection = { ...this.selection, ...changes };
  }

  /** Saves all of the preview or none of it. Resolves with false on failure. */
  async savePreview(): Promise<boolean> {
    if (this.state.phase !== 'preview') {
      throw new Error(`phase must be preview, received ${this.state.phase}`);
    }
    const preview = this.state;
    this.setState({ phase: 'saving', fileName: preview.file.name });
    try {
      const plan = await restoreBackup(preview.file, this.stores, {
        ...this.selection,
        onProgress: (progress) => this.setProgress(progress),
      });
      preview.file.release();
      this.setState({ phase: 'saved', plan });
      return true;
    } catch (error) {
      logError('Restoring a backup', error);
      this.setState({ ...preview, didSaveFail: true });
      return false;
    }
  }

  /** Stops checking and discards the preview. A save that has started continues. */
  resetRestore(): void {
    if (this.state.phase === 'preview') {
      this.state.file.release();
    }
    if (this.state.phase !== 'saving') {
      this.abortController?.abort();
      this.setState({ phase: 'idle' });
    }
  }

  private async previewFile(
    file: PickedDocument,
    signal: AbortSignal,
  ): Promise<void> {
    await this.assertFreeSpace(REQUIRED_SPACE_RATIO * file.sizeBytes);
    assertNotAborted(signal);
    this.setState({ phase: 'checking', fileName: file.name });
    const plan = await planRestore(file, this.stores, {
      signal,
      onProgress: (progress) => this.setProgress(progress),
    });
    assertNotAborted(signal);
    this.setState({ phase: 'preview', file, plan, didSaveFail: false });
  }

  private async assertFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.stores.services.device.getFreeSpaceBytes();
    if (freeBytes !== null && freeBytes < requiredBytes) {
      throw new BackupError(
        'insufficientSpace',
        `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`,
      );
    }
  }

  private setState(state: RestoreState): void {
    this.state = state;
    this.progressPct = 0;
  }

  private setProgress(progress: number): void {
    this.progressPct = Math.round(100 * progress);
  }
}
