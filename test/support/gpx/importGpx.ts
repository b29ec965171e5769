/** Chooses a file that holds `xml`, and returns the resulting import state. */
export async function previewGpx(stores, xml, fileName = 'hike.gpx') {
  stores.services.documentPicker.setNextDocument(fileName, xml);
  await stores.gpxImport.chooseFile();
  return stores.gpxImport.state;
}

export async function importGpx(stores, xml, fileName) {
  await previewGpx(stores, xml, fileName);
  return stores.gpxImport.savePreview();
}
