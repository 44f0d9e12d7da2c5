export const method = {
  title: 'Méthode',
  formula: {
    title: 'La formule',
    body: 'Personne ne mesure la [dette publique](publicDebt) en direct : l’Insee la publie chaque trimestre, environ trois mois plus tard. Le compteur part du dernier chiffre officiel et y ajoute, seconde après seconde, la variation des 12 derniers mois.',
    season:
      'La dette augmente surtout de janvier à juin. Chaque semestre reçoit donc la part observée sur ces 12 mois, bornée entre {{minShare}} et {{maxShare}}. Si elle ne peut pas être observée, le premier semestre reçoit {{defaultShare}}.',
  },
  inputs: {
    title: 'Les valeurs du jour',
    base: 'Chiffre officiel, {{quarter}}',
    annualChange: 'Variation sur 12 mois',
    h1Share: 'Part du premier semestre',
    currentRate: 'Rythme actuel, par seconde',
    averageRate: 'Moyenne annuelle, par seconde',
    population: 'Population au 1er janvier {{year}}',
  },
  error: {
    title: 'L’erreur mesurée',
    body: 'Votre téléphone a rejoué la formule sur {{count}} trimestres depuis le {{quarter}}. Voici l’écart moyen entre l’estimation à un trimestre et le chiffre officiel.',
    formula: 'Formule du compteur',
    constantRate: 'Rythme constant',
    conclusion:
      'Les centimes montrent un rythme, pas une précision : citez l’estimation en milliards.',
    unavailable:
      'L’historique enregistré est trop court pour mesurer l’erreur.',
  },
  deficit: {
    title: 'Dette et déficit',
    deficit:
      'En {{year}}, le [déficit](deficit) des [administrations publiques](generalGovernment) a été de {{amount}}.',
    surplus:
      'En {{year}}, l’excédent des [administrations publiques](generalGovernment) a été de {{amount}}.',
    body: 'La dette ne varie pas exactement du même montant. Les administrations empruntent aussi pour constituer de la trésorerie ou accorder des prêts, et une [obligation](governmentBond) compte pour sa valeur de remboursement, quel que soit son prix de vente.',
  },
  rebase: {
    title: 'Pourquoi le compteur peut reculer',
    body: 'À chaque publication, le compteur repart du nouveau chiffre officiel. Si l’estimation était trop haute, ou si l’Insee révise un trimestre passé, le montant affiché baisse d’un coup.',
  },
};
