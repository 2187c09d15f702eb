export const lisbon = {
  id: 'lisbon',
  title: 'Take the job in Lisbon',
  daysAgo: 1,
  points: {
    role: {
      text: 'I would lead a team for the first time',
      importance: 5,
      supports: ['root'],
      sourceCaption: 'Offer letter',
    },
    moving: {
      text: 'Moving costs are covered by the employer',
      importance: 2,
      supports: ['root'],
      notes: 'Up to €4,000, paid back if I leave within a year.',
    },
    climate: {
      text: 'Mild winters and the sea nearby',
      importance: 2,
      supports: ['root'],
    },
    family: {
      text: 'My parents would be a flight away',
      importance: 5,
      opposes: ['root'],
      notes: 'They manage well today. That may not hold in three years.',
    },
    rent: {
      text: 'Rent would take 40% of the salary',
      importance: 4,
      opposes: ['root'],
      sourceCaption: 'City cost-of-living survey',
    },
    language: {
      text: 'I don’t speak Portuguese yet',
      importance: 3,
      opposes: ['root'],
    },
    hiring: {
      text: 'The team is meant to double next year',
      importance: 3,
      supports: ['role'],
      sourceCaption: 'Second interview',
    },
    funding: {
      text: 'The next funding round is not closed',
      importance: 4,
      opposes: ['hiring'],
    },
    remote: {
      text: 'Eight weeks a year can be worked from anywhere',
      importance: 4,
      opposes: ['family'],
      notes: 'Mentioned on the phone, but not in the contract.',
    },
    suburb: {
      text: 'Flats across the river are a third cheaper',
      importance: 3,
      opposes: ['rent'],
    },
    ferry: {
      text: 'The ferry adds an hour to every day',
      importance: 2,
      opposes: ['suburb'],
    },
    english: {
      text: 'The office works in English',
      importance: 4,
      supports: ['role'],
      opposes: ['language'],
    },
  },
  tasks: [
    {text: 'Ask for the remote weeks in writing', pointKey: 'remote'},
    {text: 'Compare five flat listings', pointKey: 'rent', isDone: true},
    {text: 'Ask for another week to decide', isDone: true},
  ],
};
