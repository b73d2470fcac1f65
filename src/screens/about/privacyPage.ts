import type { AboutPage } from './AboutPage';

/** docs/privacy.md names the code behind each statement; change the two together. */
export const PRIVACY_PAGE: AboutPage = {
  name: 'Privacy',
  headline: 'Your data stays yours',
  summary:
    'Sunpace has no adverts, no analytics and no tracking. Your photos and your history are never sold.',
  sections: [
    {
      title: 'Photos',
      paragraphs: [
        'Your phone checks each photo for a face, and sends nothing if it finds none. Otherwise the photo goes to the Sunpace server over an encrypted connection, without its location or camera details. A check-in sends your previous photo too, to compare the two.',
        'The server measures your skin’s colour and discards the photo. It never stores it, and doesn’t use it to identify you or to train anything.',
        'Photos that you save stay on this phone only. They aren’t synced, backed up or added to your photo library.',
      ],
    },
    {
      title: 'Location',
      paragraphs: [
        'Your position is used only to fetch UV and weather. It’s rounded to about a kilometre before it leaves the phone, and the server neither logs it nor keeps it in your account.',
        'Your account does hold a city that you choose, and each plan’s destination. Unless you change it, that’s the city nearest to you.',
      ],
    },
    {
      title: 'Your account',
      paragraphs: ['The UV dashboard needs no account. If you sign in, the server keeps:'],
      entries: [
        {
          term: 'Your sign-in',
          detail:
            'Your email address, used only for sign-in codes, or the identifier, token and address that Apple shares.',
        },
        {
          term: 'Your history',
          detail:
            'Skin profiles, plans, check-in scores, burn reports, sessions, logged sun time, stamps and settings.',
        },
        {
          term: 'Your subscription',
          detail: 'The store’s receipt and its end date. Sunpace never sees your payment details.',
        },
      ],
    },
    {
      title: 'Who else is involved',
      paragraphs: [
        'Apple or Google handles your subscription, and gets a random account number with it. An email service delivers your sign-in codes. Reminders are made on your phone, without a push service.',
        'To limit abuse, the server counts requests by network address for a short time. Its logs hold no addresses, positions or photos.',
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'None of these needs a subscription. You delete a session in the Tracker, and do the rest in Settings.',
      ],
      entries: [
        { term: 'Export', detail: 'Get all your records as one file, without photos.' },
        {
          term: 'Delete',
          detail:
            'Remove a photo, a plan or a session at any time. A deleted session’s dose stays on this phone for 14 days, so that your limits still allow for it.',
        },
        {
          term: 'Sign out',
          detail: 'Your history and photos stay on this phone, hidden until you sign in again.',
        },
        {
          term: 'Delete your account',
          detail:
            'This erases your account on the server, and your history and photos on this phone. Your other phones erase theirs when they next connect. Cancel a subscription separately, in the store.',
        },
      ],
    },
    {
      title: 'After you delete your account',
      entries: [
        {
          term: 'A signed-out phone',
          detail: 'It can’t be told, so it keeps its copy, hidden, until you remove the app.',
        },
        {
          term: 'Your phones’ sign-ins',
          detail:
            'The server keeps a scrambled trace of each for up to 400 days, linked to nobody, to tell that phone to erase its copy.',
        },
        {
          term: 'Sign in with Apple',
          detail:
            'The server keeps Apple’s identifier and token, linked to no account, until Apple confirms that they’re revoked.',
        },
      ],
    },
  ],
};
