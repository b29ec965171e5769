import { serveProductionBuild } from '../../../dev/preview/serveProductionBuild';

/** Playwright's global setup. Workers inherit `PREVIEW_URL`. */
export default async function startPreviewServer() {
  const server = await serveProductionBuild();
  process.env.PREVIEW_URL = server.url;
  return () => server.close();
}
