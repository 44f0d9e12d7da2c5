export const method = {
  title: 'Method',
  formula: {
    title: 'The formula',
    body: 'Nobody measures [public debt](publicDebt) live: INSEE publishes it each quarter, about three months later. The counter starts from the last official figure and adds, second by second, the change of the last 12 months.',
    season:
      'Debt rises mostly from January to June. So each half-year gets the share observed over those 12 months, kept between {{minShare}} and {{maxShare}}. When it cannot be observed, the first half gets {{defaultShare}}.',
  },
  inputs: {
    title: 'Today’s inputs',
    base: 'Official figure, {{quarter}}',
    annualChange: 'Change over 12 months',
    h1Share: 'First-half share',
    currentRate: 'Current rate, per second',
    averageRate: 'Yearly average rate, per second',
    population: 'Population on 1 January {{year}}',
  },
  error: {
    title: 'The measured error',
    body: 'Your phone replayed the formula over {{count}} quarters from {{quarter}}. This is the average gap between the estimate one quarter ahead and the official figure.',
    formula: 'The counter’s formula',
    constantRate: 'Constant rate',
    conclusion:
      'The cents show a pace, not a precision: quote the estimate in billions.',
    unavailable: 'The stored history is too short to measure the error.',
  },
  deficit: {
    title: 'Debt and deficit',
    deficit:
      'In {{year}}, the [deficit](deficit) of [general government](generalGovernment) was {{amount}}.',
    surplus:
      'In {{year}}, the surplus of [general government](generalGovernment) was {{amount}}.',
    body: 'The debt does not change by exactly that amount. Government also borrows to hold cash or to make loans, and a [bond](governmentBond) counts at its repayment value, whatever price it was sold for.',
  },
  rebase: {
    title: 'Why the counter can drop',
    body: 'At each release, the counter restarts from the new official figure. If the estimate was too high, or INSEE revises a past quarter, the amount on screen falls at once.',
  },
};
