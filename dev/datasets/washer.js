export const washer = {
  id: 'washer',
  title: 'Repair or replace the washer?',
  points: {
    cost: {
      text: 'Repair costs a third of a new one',
      importance: 4,
      supports: ['root'],
      notes: 'A comparable new machine is about €540, delivery included.',
    },
    landfill: {
      text: 'Keeps 70 kg out of landfill',
      importance: 2,
      supports: ['root'],
    },
    age: {
      text: 'At eleven years, more will break',
      importance: 5,
      opposes: ['root'],
      sourceCaption: 'Consumer magazine, appliance lifespans',
      notes: 'The door seal was replaced last year. The pump is original.',
    },
    quote: {
      text: 'The shop quoted €180',
      importance: 5,
      supports: ['cost'],
      opposes: ['age'],
      sourceCaption: 'Parts catalogue, page 14',
      notes:
        'The call-out is included, but the cost of the bearing kit is still a guess.',
    },
    spareParts: {
      text: 'Spare parts are sold until 2032',
      importance: 4,
      supports: ['landfill'],
      sourceCaption: 'Manufacturer’s support page',
    },
    recycling: {
      text: 'The store recycles the old machine',
      importance: 2,
      opposes: ['landfill'],
    },
    sales: {text: 'Sales start in February', importance: 2},
  },
  tasks: [
    {text: 'Get the quote in writing', pointKey: 'quote'},
    {text: 'Ask how long the drum and pump usually last', pointKey: 'age'},
    {text: 'Measure the alcove', isPointRemoved: true},
    {
      text: 'Look up the price of the same model',
      pointKey: 'cost',
      isDone: true,
    },
  ],
};
