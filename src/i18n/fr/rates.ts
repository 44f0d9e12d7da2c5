export const rates = {
  frenchYield: 'France, [taux à 10 ans](yield)',
  monthlyAverage: '{{month}}, moyenne mensuelle',
  basisPoints: '{{value}} pb',
  changeOverMonth: '{{change}} sur un mois',
  changeSince: '{{change}} depuis {{period}}',
  threshold: 'Votre seuil',
  ranges: {
    label: 'Période du graphique',
    oneYear: '1 an',
    fiveYears: '5 ans',
    all: 'Depuis 2007',
  },
  tableTitle: 'Taux à 10 ans',
  note: 'Le taux français est la moyenne mensuelle officielle des [OAT](governmentBond) à 10 ans, pas un taux de crédit immobilier. Un [point de base](basisPoint) (pb) vaut 0,01 point.',
  spread: '[Écart](spread) France–Allemagne',
  spreadUnavailable: 'Aucune date commune',
  bund: '[Bund](bund) à 10 ans',
  policy: {
    title: '[Taux directeurs](policyRates) de la [BCE](ecb)',
    date: 'En vigueur le {{date}}',
    names: {
      ECB_DFR: 'Dépôt',
      ECB_MRO: 'Refinancement',
      ECB_MLF: 'Prêt marginal',
    },
    explanations: {
      ECB_DFR: 'Ce que rapporte aux banques un dépôt d’un jour.',
      ECB_MRO: 'Ce que leur coûte un emprunt d’une semaine.',
      ECB_MLF: 'Ce que leur coûte un emprunt d’un jour.',
    },
  },
};
