export const alert = {
  title: 'Alerte de taux',
  button: 'Régler une alerte',
  status: {
    off: 'Alerte désactivée',
    active: 'Alerte active à {{threshold}}',
    inactive: 'Alerte à {{threshold}} inactive',
  },
  lastCheck: 'Dernière vérification : {{dateTime}}',
  neverChecked: 'Pas encore vérifiée',
  offHint: 'Soyez prévenu si le taux à 10 ans dépasse votre seuil.',
  permissionDenied:
    'Alerte enregistrée mais inactive : les notifications sont désactivées.',
  openSettings: 'Ouvrir les réglages',
  enable: 'Activer l’alerte',
  thresholdLabel: 'Me prévenir si le taux à 10 ans dépasse',
  latestYield: 'Dernier taux publié : {{yield}} ({{period}})',
  alreadyAbove: 'Le taux dépasse déjà ce seuil : {{yield}} ({{period}}).',
  dailyReminder: 'Rappel quotidien',
  dailyReminderHint: 'Tant que le taux reste au-dessus',
  delayNote:
    'Le téléphone choisit le moment des vérifications en arrière-plan : une alerte peut arriver en retard.',
  save: 'Enregistrer',
  saved: 'Alerte enregistrée',
  errors: {
    empty: 'Saisissez un seuil entre 0 et 15 %.',
    notANumber: 'Saisissez un nombre, par exemple 3,50.',
    negative: 'Le seuil ne peut pas être négatif.',
    tooManyDecimals: 'Saisissez deux décimales au plus.',
    tooHigh: 'Le seuil ne peut pas dépasser 15 %.',
  },
  notification: {
    title: 'Taux à 10 ans : {{yield}}',
    body: 'Le taux français est de {{yield}} ({{period}}), au-dessus de votre seuil de {{threshold}}.',
  },
};
