export const tutorial = {
  skip: 'Passer',
  next: 'Suivant',
  finish: 'Commencer',
  progress: 'Page {{page}} sur {{pageCount}}',
  counter: {
    title: 'La dette, en direct',
    body: 'Le compteur part du dernier chiffre officiel de l’Insee et l’estime à chaque instant.',
  },
  freeze: {
    title: 'Figez le compteur',
    body: 'Maintenez le doigt sur le montant pour le lire. Relâchez : il reprend. Essayez ici.',
  },
  terms: {
    title: 'Un mot difficile ?',
    body: 'Un appui long sur un mot souligné affiche sa définition. Essayez ici.',
    example:
      'La [dette publique](publicDebt) représente {{gdpShare}} du [PIB](gdp) au {{quarter}}.',
  },
  budget: {
    others: 'Les autres missions',
    title: 'Où va l’argent ?',
    body: 'Touchez une part du budget de l’État pour voir ce qu’elle représente. Essayez ici.',
  },
};
