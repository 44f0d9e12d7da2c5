export const alert = {
  title: 'Yield alert',
  button: 'Set alert',
  status: {
    off: 'Alert off',
    active: 'Alert active at {{threshold}}',
    inactive: 'Alert at {{threshold}} inactive',
  },
  lastCheck: 'Last checked: {{dateTime}}',
  neverChecked: 'Not checked yet',
  offHint: 'Get notified when the 10-year yield goes above your threshold.',
  permissionDenied: 'Alert saved but inactive: notifications are turned off.',
  openSettings: 'Open settings',
  enable: 'Turn the alert on',
  thresholdLabel: 'Tell me when the 10-year yield is above',
  latestYield: 'Latest published yield: {{yield}} ({{period}})',
  alreadyAbove:
    'The yield is already above this threshold: {{yield}} ({{period}}).',
  dailyReminder: 'Daily reminder',
  dailyReminderHint: 'While the yield stays above',
  delayNote:
    'Your phone decides when background checks run, so an alert can be late.',
  save: 'Save',
  saved: 'Alert saved',
  errors: {
    empty: 'Enter a threshold from 0 to 15%.',
    notANumber: 'Enter a number, such as 3.50.',
    negative: 'The threshold cannot be negative.',
    tooManyDecimals: 'Enter two decimals at most.',
    tooHigh: 'The threshold cannot be above 15%.',
  },
  notification: {
    title: '10-year yield: {{yield}}',
    body: 'The French yield is {{yield}} ({{period}}), above your threshold of {{threshold}}.',
  },
};
