const VITE_OPTIONS = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'error',
} as const;

export interface PreviewServer {
  url: string | undefined;
  close(): Promise<void>;
}

/** Builds the preview and serves it on an ephemeral port. */
export async function serveProductionBuild(): Promise<PreviewServer> {
  // Vite is an ES module, and this file runs as CommonJS.
  const vite = await import('vite');
  await vite.build(VITE_OPTIONS);
  const server = await vite.preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  return { url: server.resolvedUrls?.local[0], close: () => server.close() };
}
