export const europe = {
  areas: {
    FR: 'France',
    DE: 'Germany',
    IT: 'Italy',
    ES: 'Spain',
    EA: 'Euro area',
  },
  latestTitle: 'Debt as % of [GDP](gdp)',
  trendTitle: 'Since 2007',
  tableTitle: 'Debt as % of GDP',
  reference: 'EU reference: {{value}}',
  emptyTitle: 'Every line is hidden',
  emptyBody: 'Tap a name below to show its line.',
  note: 'These are year-end ratios, so France’s differs from the quarterly one on Counter. The [euro area](euroArea) has 21 countries. The 60% reference comes from the [Maastricht criteria](maastrichtCriteria).',
};
