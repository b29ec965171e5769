import { createTestServices, launchStores } from '../launchStores';

export async function launchRegions(existingServices = createTestServices()) {
  const { services, stores } = await launchStores(existingServices);
  const { regions, alerts } = stores;
  await regions.loadRegions();
  return {
    services,
    regions,
    getRegion: (id) => regions.repository.findById(id),
    getAlert: () => alerts.activeAlerts.find(({ kind }) => kind === 'download'),
  };
}
