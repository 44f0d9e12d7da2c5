export const common = {
  appName: 'Dettoscope',
  close: 'Fermer',
  back: 'Retour',
  retry: 'Réessayer',
  share: 'Partager',
  clearSearch: 'Effacer la recherche',
  labelledValue: '{{label}} : {{value}}',
  tabs: {
    counter: 'Compteur',
    budget: 'Budget',
    rates: 'Taux',
    europe: 'Europe',
    more: 'Plus',
  },
  offline: 'Hors ligne – données du {{date}}',
  bundled: 'Données livrées avec l’application, en date du {{date}}',
  sourceLine_one: 'Source : {{publishers}}',
  sourceLine_other: 'Sources : {{publishers}}',
  refreshFailed_one:
    'Une source n’a pas pu être mise à jour. Ses derniers chiffres restent affichés.',
  refreshFailed_other:
    '{{count}} sources n’ont pas pu être mises à jour. Leurs derniers chiffres restent affichés.',
  saveFailed:
    'Ce réglage n’a pas pu être enregistré sur le téléphone. Libérez de l’espace, puis réessayez.',
  actionFailed: 'Cette action n’a pas abouti. Réessayez.',
  crash: {
    title: 'Une erreur inattendue est survenue',
    body: 'Vos réglages sont conservés. Réessayez, ou relancez l’application.',
  },
  chart: {
    table: 'Tableau',
    period: 'Période',
    noValue: 'non disponible',
    seriesSummary:
      '{{label}} : de {{firstValue}} ({{firstPeriod}}) à {{lastValue}} ({{lastPeriod}}). Minimum {{minValue}}, maximum {{maxValue}}.',
    singleValueSummary: '{{label}} : {{value}} ({{period}}).',
  },
};
