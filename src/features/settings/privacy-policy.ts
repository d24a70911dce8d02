/** Names neither platform nor store, since App Review refuses an app that mentions another's. */
export const PRIVACY_POLICY = {
  summary:
    "Your journal stays on this phone. The people who make Daresay can't read it, and the app sends them nothing about you.",
  sections: [
    {
      heading: 'What Daresay keeps',
      paragraphs: [
        "What you write and log, your progress, your settings and the packs you own. They're used only to run the app, and are kept until you delete them.",
        'There is no account, and there are no ads, analytics, crash reports or tracking. Nothing is sold or shared.',
      ],
    },
    {
      heading: 'How it is protected',
      paragraphs: [
        "By your phone's own lock and encryption. Daresay has no lock of its own, so anyone who can unlock the phone can read your journal.",
        "It is left out of the phone's automatic backups, and hidden in the app switcher once you leave.",
      ],
    },
    {
      heading: 'What shows outside the app',
      paragraphs: [
        'Widgets, the lock screen, shortcuts and a paired watch can show your current quest and your stamps. A quest you wrote shows only as “Your own quest”.',
        'Reminders use fixed words, never yours.',
      ],
    },
    {
      heading: 'Backups',
      paragraphs: [
        "A backup file is made only when you ask, and goes where you choose. It holds your whole journal and isn't encrypted, so keep it somewhere private.",
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Daresay asks your app store for prices and for the packs you own. The store takes payment under its own privacy policy. The app never sees your name or card.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        "Delete all data, in Settings, erases your journal from this phone, and so does deleting the app. Purchases stay with your store account. Backup files you've saved are yours to delete.",
      ],
    },
    {
      heading: 'Questions',
      paragraphs: [
        "Daresay's page in your app store says who publishes it and how to reach them.",
      ],
    },
  ],
} as const;
