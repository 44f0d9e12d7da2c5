export const glossary = {
  title: 'Glossaire',
  searchLabel: 'Chercher un terme',
  open: 'Voir le glossaire',
  aliases: 'Mots associés',
  noResultTitle: 'Aucun terme trouvé',
  noResultBody:
    'Vérifiez l’orthographe, ou effacez la recherche pour voir tous les termes.',
  terms: {
    publicDebt: {
      term: 'Dette publique',
      aliases: 'dette de Maastricht, endettement',
      definition:
        'Le total des emprunts que l’État, les collectivités locales et les organismes de sécurité sociale n’ont pas encore remboursés. Elle est brute : ce qu’ils possèdent n’en est pas déduit.',
    },
    generalGovernment: {
      term: 'Administrations publiques',
      aliases: 'APU, collectivités locales',
      definition:
        'L’État et ses organismes, les collectivités locales et les administrations de sécurité sociale. La dette et le déficit publics portent sur cet ensemble.',
    },
    gdp: {
      term: 'PIB',
      aliases: 'produit intérieur brut, croissance',
      definition:
        'Le produit intérieur brut mesure la valeur des biens et services produits dans le pays en un an. Rapporter la dette au PIB permet de comparer des pays et des époques.',
    },
    deficit: {
      term: 'Déficit',
      aliases: 'solde public, besoin de financement',
      definition:
        'Ce qui manque quand les dépenses d’une année dépassent les recettes. Il est couvert par des emprunts, qui s’ajoutent à la dette.',
    },
    interest: {
      term: 'Intérêts',
      aliases: 'charge de la dette, coupon',
      definition:
        'La somme versée chaque année aux prêteurs en échange de leur argent. Elle ne comprend pas le remboursement du capital emprunté.',
    },
    governmentBond: {
      term: 'Obligation d’État (OAT)',
      aliases: 'obligation assimilable du Trésor, emprunt d’État',
      definition:
        'Un titre que l’État vend pour emprunter. Il verse des intérêts à son détenteur, puis le rembourse à une date fixée. Les obligations françaises s’appellent OAT.',
    },
    yield: {
      term: 'Taux à 10 ans',
      aliases: 'rendement, taux d’emprunt',
      definition:
        'Ce que rapporte par an une obligation d’État remboursable dans dix ans, à son prix sur le marché. Il indique le coût des nouveaux emprunts, pas celui de la dette déjà émise.',
    },
    spread: {
      term: 'Écart de taux (spread)',
      aliases: 'prime de risque, écart OAT-Bund',
      definition:
        'La différence entre les taux d’emprunt de deux pays pour une même durée. Ici, c’est le taux français à 10 ans moins le taux allemand.',
    },
    basisPoint: {
      term: 'Point de base',
      aliases: 'pb',
      definition:
        'Un centième de point de pourcentage. Un taux qui passe de 3,00 % à 3,25 % monte de 25 points de base.',
    },
    bund: {
      term: 'Bund',
      aliases: 'obligation allemande, Allemagne',
      definition:
        'L’obligation de l’État fédéral allemand. Son taux à 10 ans sert de référence pour comparer les pays de la zone euro.',
    },
    ecb: {
      term: 'BCE',
      aliases: 'Banque centrale européenne',
      definition:
        'La Banque centrale européenne conduit la politique monétaire de la zone euro. Elle vise une inflation de 2 % à moyen terme.',
    },
    policyRates: {
      term: 'Taux directeurs',
      aliases: 'taux de dépôt, refinancement, prêt marginal',
      definition:
        'Les trois taux auxquels la BCE prête aux banques ou rémunère leurs dépôts. Ils influencent les autres taux d’intérêt de la zone euro.',
    },
    euroArea: {
      term: 'Zone euro',
      aliases: 'monnaie unique',
      definition:
        'Les pays de l’Union européenne dont la monnaie est l’euro. Ils sont 21 depuis l’entrée de la Bulgarie, en janvier 2026.',
    },
    maastrichtCriteria: {
      term: 'Critères de Maastricht',
      aliases: 'pacte de stabilité, valeur de référence',
      definition:
        'Les valeurs de référence fixées par les traités européens pour les finances publiques : 3 % du PIB pour le déficit et 60 % du PIB pour la dette.',
    },
    stateBudget: {
      term: 'Budget général',
      aliases: 'budget de l’État',
      definition:
        'La partie principale des dépenses et des recettes de l’État. Il ne comprend ni le budget de la Sécurité sociale ni ceux des collectivités locales.',
    },
    draftFinanceLaw: {
      term: 'Projet de loi de finances',
      aliases: 'PLF, projet de budget',
      definition:
        'Le budget de l’État que le Gouvernement propose à l’automne pour l’année suivante. Le Parlement peut le modifier avant de le voter.',
    },
    paymentAppropriations: {
      term: 'Crédits de paiement',
      aliases: 'CP, crédits budgétaires',
      definition:
        'Le maximum que l’État peut payer dans l’année pour une dépense. Les autorisations d’engagement plafonnent, elles, ce qu’il peut promettre sur plusieurs années.',
    },
    mission: {
      term: 'Mission',
      aliases: 'politique publique',
      definition:
        'Le premier niveau du budget de l’État : une grande politique publique, comme la justice ou la défense. Le Parlement vote les crédits mission par mission.',
    },
    programme: {
      term: 'Programme',
      aliases: 'enveloppe budgétaire',
      definition:
        'Le deuxième niveau du budget : une enveloppe de crédits d’une mission, confiée à un seul ministère. L’administration pénitentiaire est un programme de la mission Justice.',
    },
    action: {
      term: 'Action',
      aliases: 'ligne budgétaire',
      definition:
        'Le troisième niveau du budget : l’usage prévu d’une partie des crédits d’un programme. Cette répartition est indicative.',
    },
    taxRefunds: {
      term: 'Remboursements d’impôts',
      aliases: 'dégrèvements, crédits d’impôt',
      definition:
        'L’impôt que l’État rend ou annule : trop-perçus, crédits de TVA, crédits d’impôt. Le budget l’inscrit en dépense, mais il vient en déduction des recettes.',
    },
    stateOperator: {
      term: 'Opérateur de l’État',
      aliases: 'agence, établissement public',
      definition:
        'Un organisme distinct de l’État, qui le finance et le contrôle pour assurer un service public. Les universités, le CNRS et Météo-France en sont.',
    },
    pensionContributions: {
      term: 'Contributions retraite de l’État',
      aliases: 'CAS Pensions, cotisations employeur',
      definition:
        'Ce que l’État verse, comme employeur, pour financer les pensions de ses fonctionnaires et militaires. Ces sommes sont comptées dans les dépenses de personnel de chaque mission.',
    },
    socialSecurity: {
      term: 'Sécurité sociale',
      aliases: 'Sécu, assurance maladie',
      definition:
        'Les régimes obligatoires qui couvrent la maladie, les accidents du travail, la retraite de base, la famille et l’autonomie. Leur budget est voté à part de celui de l’État.',
    },
    socialProtection: {
      term: 'Protection sociale',
      aliases: 'prestations sociales, allocations',
      definition:
        'L’ensemble des prestations qui couvrent les risques de la vie. À la Sécurité sociale s’ajoutent l’assurance chômage, les régimes complémentaires et les aides de l’État et des collectivités.',
    },
  },
};
