import { expect, type Page } from '@playwright/test';
import { chooseFile, pressButton, type FileInput } from './actions';

/** The page object of the preview's control panel. */
export class ControlPanel {
  constructor(private readonly page: Page) {}

  getControl(label: string) {
    return this.page.getByLabel(label, { exact: true });
  }

  pressButton(name: string) {
    return pressButton(this.page.getByRole('complementary'), name);
  }

  async setNumber(label: string, value: number) {
    await this.getControl(label).fill(String(value));
    await this.getControl(label).blur();
  }

  /** Without `scenarioName`, the app opens with its stored records. */
  async openPreview(scenarioName?: string) {
    await this.page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
    await expect(this.getControl('In the foreground')).toBeVisible();
  }

  /** Moves the phone to the file's first point. The replay starts paused. */
  async loadReplay(file: FileInput, speed: number) {
    await chooseFile(
      this.page,
      () => this.pressButton('Choose GPX file'),
      file,
    );
    await this.getControl('Speed (×)').selectOption(String(speed));
  }

  /** Plays until at least `pointCount` points have been emitted, then pauses. */
  async replayUntilPoint(pointCount: number) {
    await this.pressButton('Play');
    await expect
      .poll(
        async () => parseInt(await this.getControl('Points').innerText(), 10),
        { intervals: [50], timeout: 0 },
      )
      .toBeGreaterThanOrEqual(pointCount);
    await this.pressButton('Pause');
  }

  async replayToEnd() {
    await this.pressButton('Play');
    await expect(this.getControl('Points')).toHaveText(/^(\d+) of \1$/, {
      timeout: 0,
    });
  }
}
