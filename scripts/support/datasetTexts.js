/* The beginnings of the titles and points in dev/datasets that steps refer to. */
module.exports = {
  WASHER: 'Repair or replace the washer?',
  LISBON: 'Take the job in Lisbon',
  FOUR_DAY_WEEK: 'Move the team to a four-day week',
  COST: 'Repair costs a third of a new one',
  LANDFILL: 'Keeps 70 kg out of landfill',
  AGE: 'At eleven years, more will break',
  QUOTE: 'The shop quoted €180',
  SALES: 'Sales start in February',
  QUOTE_TASK: 'Get the quote in writing',

  E_BIKE: 'Buy an e-bike',

  LONGEST_TEXT: 'Longest text',
  LONGEST_POINT: 'Longest point',
  TWELVE_LEVELS: 'Twelve levels deep',
  FORTY_REASONS: 'Forty reasons',
  SIX_PARENTS: 'One point with six parents',

  CHAIN: 'A chain 10,000 deep',
};
