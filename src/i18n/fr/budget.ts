export const budget = {
  scope: 'Périmètre',
  state: 'État',
  social: 'Sécurité sociale',
  draftLaw: 'Projet de loi de finances {{year}}',
  socialSource: 'DREES, {{year}}',
  stateCaption:
    '[Crédits de paiement](paymentAppropriations), hors [remboursements d’impôts](taxRefunds)',
  socialCaption:
    'Prestations de [protection sociale](socialProtection) versées en {{year}}',
  stateNote:
    'Ce sont les crédits demandés dans le [projet de loi de finances](draftFinanceLaw), pas les sommes dépensées. En novembre 2026, c’était le dernier budget publié en données ouvertes à ce niveau de détail. Le total du [budget général](stateBudget) exclut ici {{refunds}} de remboursements d’impôts.',
  socialNote:
    'La protection sociale est plus large que la [Sécurité sociale](socialSecurity) : elle comprend l’assurance chômage, les régimes complémentaires, les mutuelles et les aides de l’État et des collectivités. Les prestations de logement, de pauvreté et d’insertion ne figurent pas ici. Ces montants ne s’ajoutent pas au budget de l’État, qui en finance une partie.',
  counts: {
    mission_one: '{{count}} mission',
    mission_other: '{{count}} missions',
    programme_one: '{{count}} programme',
    programme_other: '{{count}} programmes',
    action_one: '{{count}} action',
    action_other: '{{count}} actions',
    branch_one: '{{count}} branche',
    branch_other: '{{count}} branches',
  },
  stateTitle: 'Dépenses de l’État',
  socialTitle: 'Prestations sociales',
  othersFromRank: 'Autres, à partir du rang {{rank}}',
  costPerInhabitant: '{{cost}} par habitant',
  othersWithCount: 'Autres ({{members}})',
  breadcrumb: { root: 'Toutes les missions', goUp: 'Remonter à {{label}}' },
  levels: {
    mission: '[Mission](mission)',
    programme: '[Programme](programme) {{id}}',
    action: '[Action](action) {{id}}',
  },
  shareOf: {
    mission: 'du budget',
    programme: 'de la mission',
    action: 'du programme',
    branch: 'des 4 branches',
  },
  detail: {
    close: 'Fermer le détail',
    amount: 'montant',
    perInhabitant: 'par habitant',
    shares: '{{parentShare}} de « {{parent}} », {{budgetShare}} du budget',
    officialLabel: 'Intitulé officiel : {{label}}',
    actionExplanation:
      'Cette [action](action) reçoit {{share}} des crédits du [programme](programme) « {{programme}} ».',
    onlyActionExplanation:
      'C’est la seule [action](action) du [programme](programme) « {{programme}} ».',
    singleNature: 'Tous ses crédits sont des {{nature}}.',
    mainNature: 'Ses crédits sont d’abord des {{nature}} ({{share}}).',
    natureTitle: 'Nature des dépenses',
    seeDetail: 'Voir le détail',
    stateShareText:
      '{{label}} : {{amount}}, soit {{share}} du budget de l’État (hors remboursements d’impôts) et {{cost}} par habitant.\nSource : Direction du budget, projet de loi de finances {{year}}, crédits de paiement. {{url}}',
    socialShareText:
      '{{label}} : {{amount}} de prestations de protection sociale en {{year}}, soit {{cost}} par habitant.\nSource : DREES, comptes de la protection sociale. {{url}}',
  },
  natures: {
    publicAuthorities: 'Dotations aux pouvoirs publics',
    staff: 'Personnel',
    operations: 'Fonctionnement',
    debtCharge: 'Charge de la dette',
    investment: 'Investissement',
    transfers: 'Aides et transferts',
    financialOperations: 'Opérations financières',
  },
  naturePhrases: {
    publicAuthorities: 'dotations aux pouvoirs publics',
    staff: 'dépenses de personnel',
    operations: 'dépenses de fonctionnement',
    debtCharge: 'charges de la dette',
    investment: 'dépenses d’investissement',
    transfers: 'aides et transferts',
    financialOperations: 'opérations financières',
  },
  search: {
    title: 'Chercher dans le budget',
    placeholder: 'Prisons, écoles, APL…',
    suggestionsTitle: 'Idées de recherche',
    suggestions:
      'prisons, écoles, police, armée, APL, pompiers, intérêts, universités, retraites, culture',
    hint: 'La recherche couvre {{nodeCount}} missions, programmes et actions, et les branches de la protection sociale.',
    approximate: 'Aucun résultat exact. Résultats approchants :',
    socialPath: 'Sécurité sociale, hors budget de l’État',
    missionPath: 'Mission du budget de l’État',
    noResultTitle: 'Aucun résultat',
    noResultBody:
      'Essayez un mot plus général, comme « école » ou « logement ».',
  },
};
