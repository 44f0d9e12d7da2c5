export const europe = {
  areas: {
    FR: 'France',
    DE: 'Allemagne',
    IT: 'Italie',
    ES: 'Espagne',
    EA: 'Zone euro',
  },
  latestTitle: 'Dette en % du [PIB](gdp)',
  trendTitle: 'Depuis 2007',
  tableTitle: 'Dette en % du PIB',
  reference: 'Référence UE : {{value}}',
  emptyTitle: 'Toutes les courbes sont masquées',
  emptyBody: 'Touchez un nom ci-dessous pour afficher sa courbe.',
  note: 'Ces ratios sont ceux de fin d’année : celui de la France diffère donc du ratio trimestriel du compteur. La [zone euro](euroArea) compte 21 pays. La référence de 60 % vient des [critères de Maastricht](maastrichtCriteria).',
};
