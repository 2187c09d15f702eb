export const fourDayWeek = {
  id: 'four-day-week',
  title: 'Move the team to a four-day week for the summer',
  daysAgo: 12,
  points: {
    rest: {
      text: 'People are worn out after the spring release',
      importance: 5,
      supports: ['root'],
      sourceCaption: 'Team survey',
      notes: 'Seven of nine answered that they had no time to recover.',
    },
    hiring: {
      text: 'Applicants ask about it',
      importance: 3,
      supports: ['root'],
    },
    meetings: {
      text: 'Meetings have to fit into four days',
      importance: 2,
      supports: ['root'],
      notes: 'This looked like a drawback, but we dropped three we never miss.',
    },
    cover: {
      text: 'Customers expect an answer on Fridays',
      importance: 2,
      opposes: ['root'],
    },
    longDays: {
      text: 'The other four days have become longer',
      importance: 3,
      opposes: ['root'],
      sourceCaption: 'Time sheets',
    },
    tickets: {
      text: 'Only 6% of tickets arrive on a Friday',
      importance: 4,
      opposes: ['cover'],
      sourceCaption: 'Help desk report',
    },
    rota: {
      text: 'One person on call is enough',
      importance: 3,
      opposes: ['cover'],
    },
  },
  tasks: [
    {text: 'Count last year’s Friday tickets', pointKey: 'cover', isDone: true},
    {text: 'Draw up the on-call rota', pointKey: 'rota', isDone: true},
  ],
  decision: {
    choice: 'Try it for three months, with one person on call on Fridays',
    rationale:
      'The team needs the rest more than we need the fifth day, and a trial is easy to end.',
    daysAgo: 95,
    reviewDaysAgo: 3,
    // Since the decision, `longDays` was added, `deadline` was removed,
    // `cover` was reweighted and `meetings` changed kind.
    contributors: {
      rest: {kind: 'support', importance: 5},
      hiring: {kind: 'support', importance: 3},
      cover: {kind: 'objection', importance: 4},
      meetings: {kind: 'objection', importance: 2},
      deadline: {
        text: 'The autumn release could slip',
        kind: 'objection',
        importance: 1,
      },
    },
  },
};
