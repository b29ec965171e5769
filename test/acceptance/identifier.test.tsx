import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { DAISY_SVG, FLY_AGARIC_SVG } from '../../dev/sampleData/sampleDrawings';
import { photographOffline } from '../support/photographOffline';

// These run the committed general model on drawings. The reference tests add
// the species models and real photos.
describe('acceptance check 11: the identifier works offline', () => {
  const directory = mkdtempSync(join(tmpdir(), 'identifier-'));

  async function photographDrawing(svg, fileName) {
    const photoPath = join(directory, fileName);
    await sharp(Buffer.from(svg)).toFile(photoPath);
    return photographOffline(photoPath, directory);
  }

  afterAll(() => rmSync(directory, { recursive: true }));

  it('shows a result for a plant image without a connection', async () => {
    const { assessment, attemptConnection } = await photographDrawing(
      DAISY_SVG,
      'daisy.jpg',
    );

    expect(assessment.candidates[0].scientificName).toBe('Plantae');
    expect(
      screen.getAllByRole('progressbar', { name: /^Confidence/ }),
    ).toHaveLength(3);
    expect(attemptConnection).not.toHaveBeenCalled();
  });

  it('shows the warning badge for a toxic label', async () => {
    const { assessment } = await photographDrawing(
      FLY_AGARIC_SVG,
      'fly-agaric.jpg',
    );

    expect(assessment.candidates[0].scientificName).toBe('Fungi');
    expect(
      screen.getByRole('alert', { name: 'Warning: Poisonous' }),
    ).toBeVisible();
  });
});
