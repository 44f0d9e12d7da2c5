export const common = {
  appName: 'Dettoscope',
  close: 'Close',
  back: 'Back',
  retry: 'Try again',
  share: 'Share',
  clearSearch: 'Clear the search',
  labelledValue: '{{label}}: {{value}}',
  tabs: {
    counter: 'Counter',
    budget: 'Budget',
    rates: 'Rates',
    europe: 'Europe',
    more: 'More',
  },
  offline: 'Offline – data as of {{date}}',
  bundled: 'Data shipped with the app, as of {{date}}',
  sourceLine_one: 'Source: {{publishers}}',
  sourceLine_other: 'Sources: {{publishers}}',
  refreshFailed_one:
    'One source could not be updated. Its last figures are still shown.',
  refreshFailed_other:
    '{{count}} sources could not be updated. Their last figures are still shown.',
  saveFailed:
    'This setting could not be saved on the phone. Free some space, then try again.',
  actionFailed: 'That did not work. Please try again.',
  crash: {
    title: 'Something went wrong',
    body: 'Your settings are safe. Try again, or restart the app.',
  },
  chart: {
    table: 'Table',
    period: 'Period',
    noValue: 'not available',
    seriesSummary:
      '{{label}}: from {{firstValue}} ({{firstPeriod}}) to {{lastValue}} ({{lastPeriod}}). Lowest {{minValue}}, highest {{maxValue}}.',
    singleValueSummary: '{{label}}: {{value}} ({{period}}).',
  },
};
