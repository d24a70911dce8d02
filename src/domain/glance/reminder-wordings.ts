export type NotificationText = { title: string; body: string };

/** A lock screen is public: these hold no quest and none of the person's words. */
export const WORDINGS = {
  daily: [
    {
      title: 'Room for one small ask?',
      body: "Today's quests are here whenever you are.",
    },
    {
      title: 'Something small today?',
      body: 'Any answer counts. The asking is the practice.',
    },
    {
      title: 'Got a minute?',
      body: "See what's within reach today.",
    },
    {
      title: 'One small step is plenty',
      body: 'If a quest feels too big, make it smaller.',
    },
    {
      title: "Anything you've been meaning to ask?",
      body: 'Today would do. So would another day.',
    },
  ],
  'check-in': [
    {
      title: 'A moment to look back',
      body: 'How does yesterday look now?',
    },
    {
      title: 'A day later',
      body: "Now that you've slept on it, how do you see it?",
    },
    {
      title: 'About yesterday',
      body: 'What would you tell yourself for next time?',
    },
  ],
} satisfies Record<string, NotificationText[]>;
