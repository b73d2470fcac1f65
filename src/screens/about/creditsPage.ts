import type { AboutPage } from './AboutPage';

export const CREDITS_PAGE: AboutPage = {
  name: 'Credits',
  headline: 'Built on open data',
  summary: 'Sunpace adapts the work below. None of its authors endorses the app or its advice.',
  sections: [
    {
      title: 'UV and weather',
      entries: [
        {
          term: 'NOAA Global Forecast System',
          detail: 'Cloud, ozone, snow and temperature forecasts from NOAA NCEP. Public domain.',
        },
        {
          term: 'TEMIS',
          detail:
            'The formula for the clear-sky UV index, from KNMI’s Tropospheric Emission Monitoring Internet Service.',
        },
        {
          term: 'NASA Aura OMI',
          detail:
            'Typical ozone is fitted to its measurements, as gridded by the US EPA. MIT licence.',
        },
        {
          term: 'NCEP-NCAR Reanalysis 1',
          detail:
            'Typical temperatures are fitted to data provided by the NOAA Physical Sciences Laboratory, Boulder, Colorado, USA. Public domain.',
        },
        {
          term: 'SunCalc',
          detail:
            'Sunrise, sunset and the sun’s position, by Volodymyr Agafonkin. BSD 2-Clause licence.',
        },
      ],
    },
    {
      title: 'Places',
      entries: [
        {
          term: 'GeoNames',
          detail:
            'Place names, positions and elevations from geonames.org, shortened and with some destinations added. CC BY 4.0 licence.',
        },
        {
          term: 'Timezone Boundary Builder',
          detail:
            'Time-zone boundaries, from data © OpenStreetMap contributors. Open Database License.',
        },
      ],
    },
    {
      title: 'Photo analysis',
      entries: [
        {
          term: 'MediaPipe',
          detail: 'Face detection and face mesh models by Google. Apache License 2.0.',
        },
        {
          term: 'Human',
          detail: 'Runs those models on the server, by Vladimir Mandic. MIT licence.',
        },
      ],
    },
    {
      title: 'Design',
      entries: [
        {
          term: 'Fraunces',
          detail: 'The typeface, by the Fraunces Project Authors. SIL Open Font License 1.1.',
        },
        { term: 'Ionicons', detail: 'The icons, by Ionic. MIT licence.' },
      ],
    },
  ],
};
