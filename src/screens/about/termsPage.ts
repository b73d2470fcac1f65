import type { AboutPage } from './AboutPage';

export const TERMS_PAGE: AboutPage = {
  name: 'Terms',
  headline: 'Using Sunpace',
  summary:
    'Sunpace helps adults to pace their time in the sun. It gives estimates, not medical advice, and no tan is risk-free.',
  sections: [
    {
      title: 'Your health',
      paragraphs: [
        'You must be 18 or older to subscribe or to have a photo analysed. Use photos of yourself only.',
        'Sunpace isn’t a medical device. It doesn’t check moles or diagnose anything, and following a plan doesn’t guarantee a tan or rule out a burn. Ask a doctor first if you’re pregnant, take medicines, have a skin condition or have had skin cancer.',
        'Plans are for natural sunlight, never for sunbeds. Never look directly at the sun.',
      ],
    },
    {
      title: 'Subscriptions',
      paragraphs: [
        'The UV dashboard is free. Skin analysis, plans, check-ins and guided sessions need a weekly or yearly subscription, at the price shown before you buy.',
      ],
      entries: [
        {
          term: 'Free trial',
          detail:
            'The store decides whether your account can have one. It becomes a paid subscription when it ends.',
        },
        {
          term: 'Renewal',
          detail:
            'Your App Store or Google Play account is charged each period, unless you cancel at least 24 hours before it starts.',
        },
        {
          term: 'Cancelling and refunds',
          detail:
            'The store handles both. Deleting the app or your account doesn’t cancel a subscription.',
        },
        {
          term: 'When it ends',
          detail: 'You can still read, export and delete your plans and history.',
        },
        {
          term: 'One account',
          detail:
            'A subscription belongs to one Sunpace account at a time, on every phone where you sign in.',
        },
      ],
    },
    {
      title: 'Forecasts and alerts',
      paragraphs: [
        'Forecasts can be wrong or unavailable. Photo analysis and new plans need a connection.',
        'Your phone can delay or silence alerts, for example to save battery or in a focus mode. Keep an eye on the time and on your skin.',
      ],
    },
    {
      title: 'Your rights',
      paragraphs: [
        'Your photos and history belong to you, and you can delete your account in Settings at any time. The terms of the store where you got Sunpace also apply. Nothing here limits your rights as a consumer.',
      ],
    },
  ],
};
