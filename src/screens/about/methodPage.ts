import type { AboutPage } from './AboutPage';

export const METHOD_PAGE: AboutPage = {
  name: 'The numbers',
  headline: 'How they’re worked out',
  summary:
    'Every number in Sunpace is an estimate. Where it’s unsure, it chooses less sun. If your skin feels hot or looks pink, stop, whatever the timer says.',
  sections: [
    {
      title: 'UV',
      paragraphs: [
        'Sunpace works out the clear-sky UV from the height of the sun, the ozone layer and your altitude, then allows for cloud and snow with NOAA’s weather model. Where no recent model run covers an hour, it shows clear-sky UV and typical temperatures, and labels them.',
      ],
      entries: [
        { term: 'Yes, with sunscreen', detail: 'UV 7 or less, in daylight.' },
        { term: 'Caution', detail: 'UV 8 to 10.' },
        { term: 'No', detail: 'UV 11 or more, or night.' },
      ],
    },
    {
      title: 'Your dose',
      paragraphs: [
        'A dose is UV multiplied by time. Each skin type has a typical dose at which it reddens, and type VI’s is five times type I’s. Doses use clear-sky UV, because people lie out when the cloud clears.',
      ],
      entries: [
        {
          term: 'Time to burn',
          detail: 'The minutes until bare skin of your type reaches that dose.',
        },
        {
          term: 'Vitamin D time',
          detail: 'The minutes to 40% of that dose. This is a rough guide only.',
        },
        {
          term: 'Daily limit',
          detail:
            '80% of that dose, over all your sessions and logged time. Sunscreen halves the count for the day’s first session, whatever its SPF, because most people apply far too little.',
        },
      ],
    },
    {
      title: 'Plans',
      entries: [
        {
          term: 'Window',
          detail:
            'A time with UV 3 to 6, when even a clear sky stays below 8. A day without one is a rest day.',
        },
        {
          term: 'Minutes',
          detail:
            'Your skin type and the window’s UV set a full session, of at most 30 minutes a side. Days build up through 60%, 75%, 90% and 100% of it. A darker target never adds minutes.',
        },
        {
          term: 'SPF',
          detail:
            '50 for types I and II, or a day that reaches UV 8. Otherwise 30 for III and IV, and 15 for V and VI.',
        },
        {
          term: 'Redness',
          detail:
            'Slight redness holds your minutes. A burn means two rest days, then shorter sessions.',
        },
      ],
    },
    {
      title: 'Your skin type',
      paragraphs: [
        'The analysis finds your face, measures the colour of your skin and corrects it for the light. It then places that colour on the Fitzpatrick scale, from I to VI, and refuses a photo that it can’t read well.',
        'The scale describes how skin burns, which colour only hints at. One photo also can’t tell a tan from your own colour. If in doubt, choose the lighter type.',
      ],
    },
    {
      title: 'What Sunpace can’t know',
      entries: [
        {
          term: 'Your own sensitivity',
          detail:
            'People of one type vary widely. Some medicines and conditions make skin burn much sooner.',
        },
        {
          term: 'Your surroundings',
          detail:
            'Sand and water reflect extra UV. Sunpace uses a forecast, and measures nothing where you lie.',
        },
        {
          term: 'The rest of your body',
          detail: 'A face doesn’t show a burned back, so each check-in also asks how you feel.',
        },
        {
          term: 'Long-term harm',
          detail:
            'No tan is risk-free. UV ages skin and raises the risk of skin cancer, even without a burn.',
        },
      ],
    },
  ],
};
