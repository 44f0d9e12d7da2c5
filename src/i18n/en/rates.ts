export const rates = {
  frenchYield: 'France, [10-year yield](yield)',
  monthlyAverage: '{{month}}, monthly average',
  basisPoints: '{{value}} bp',
  changeOverMonth: '{{change}} in a month',
  changeSince: '{{change}} since {{period}}',
  threshold: 'Your threshold',
  ranges: {
    label: 'Chart period',
    oneYear: '1 year',
    fiveYears: '5 years',
    all: 'Since 2007',
  },
  tableTitle: '10-year yields',
  note: 'The French yield is the official monthly average for 10-year [government bonds](governmentBond), not a mortgage rate. A [basis point](basisPoint) (bp) is 0.01 of a point.',
  spread: '[Spread](spread) over Germany',
  spreadUnavailable: 'No common date',
  bund: '10-year [Bund](bund)',
  policy: {
    title: '[ECB](ecb) [policy rates](policyRates)',
    date: 'In force on {{date}}',
    names: {
      ECB_DFR: 'Deposit',
      ECB_MRO: 'Refinancing',
      ECB_MLF: 'Marginal lending',
    },
    explanations: {
      ECB_DFR: 'What banks earn on an overnight deposit.',
      ECB_MRO: 'What they pay to borrow for a week.',
      ECB_MLF: 'What they pay to borrow overnight.',
    },
  },
};
