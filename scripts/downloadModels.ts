import { downloadFiles } from './models/downloadFiles';
import {
  SPECIES_MODEL_BASE_URL,
  SPECIES_MODEL_FILES,
} from './models/speciesModelFiles';

const OUTPUT_DIRECTORY = 'assets/models/species';

/** Usage: `npm run models:download`. `MODEL_BASE_URL` selects a mirror. */
async function downloadModels(): Promise<void> {
  await downloadFiles(SPECIES_MODEL_FILES, {
    baseUrl: process.env.MODEL_BASE_URL ?? SPECIES_MODEL_BASE_URL,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  console.log(
    `Verified ${SPECIES_MODEL_FILES.length} files in ${OUTPUT_DIRECTORY}`,
  );
}

downloadModels().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
