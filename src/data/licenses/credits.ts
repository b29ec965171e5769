interface Credit {
  title: string;
  detail: string;
  url: string;
}

export const DATA_CREDITS: readonly Credit[] = [
  {
    title: 'Maps',
    detail: '© Mapbox, drawn by the Mapbox Maps SDK',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    title: 'Map data',
    detail: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Forecasts',
    detail: 'Weather data by Open-Meteo, CC BY 4.0',
    url: 'https://open-meteo.com/',
  },
  {
    title: 'True north',
    detail:
      'World Magnetic Model 2025, by NOAA and the British Geological Survey',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
  {
    title: 'Sea level',
    detail: 'EGM96 geoid, by NGA and NASA',
    url: 'https://earth-info.nga.mil/',
  },
  {
    title: 'Stars',
    detail:
      'Extended Hipparcos Compilation (Anderson and Francis, 2012), from d3-celestial by Olaf Frohn',
    url: 'https://github.com/ofrohn/d3-celestial',
  },
];
