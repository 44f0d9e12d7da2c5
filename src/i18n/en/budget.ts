export const budget = {
  scope: 'Scope',
  state: 'State',
  social: 'Social security',
  draftLaw: 'Draft finance law {{year}}',
  socialSource: 'DREES, {{year}}',
  stateCaption:
    '[Payment appropriations](paymentAppropriations), without [tax refunds](taxRefunds)',
  socialCaption:
    '[Social protection](socialProtection) benefits paid in {{year}}',
  stateNote:
    'These are the amounts requested in the [draft finance law](draftFinanceLaw), not money spent. In November 2026, it was the latest budget published as open data at this level of detail. The [general budget](stateBudget) total here leaves out {{refunds}} of tax refunds.',
  socialNote:
    'Social protection is wider than the [Sécurité sociale](socialSecurity): it includes unemployment insurance, complementary schemes, mutual insurers, and benefits from the State and local authorities. Housing, poverty and job integration benefits are not shown. These amounts cannot be added to the State budget, which pays part of them.',
  counts: {
    mission_one: '{{count}} mission',
    mission_other: '{{count}} missions',
    programme_one: '{{count}} programme',
    programme_other: '{{count}} programmes',
    action_one: '{{count}} action',
    action_other: '{{count}} actions',
    branch_one: '{{count}} branch',
    branch_other: '{{count}} branches',
  },
  stateTitle: 'State spending',
  socialTitle: 'Social benefits',
  othersFromRank: 'Others, from rank {{rank}}',
  costPerInhabitant: '{{cost}} per inhabitant',
  othersWithCount: 'Others ({{members}})',
  breadcrumb: { root: 'All missions', goUp: 'Back to {{label}}' },
  levels: {
    mission: '[Mission](mission)',
    programme: '[Programme](programme) {{id}}',
    action: '[Action](action) {{id}}',
  },
  shareOf: {
    mission: 'of the budget',
    programme: 'of the mission',
    action: 'of the programme',
    branch: 'of the 4 branches',
  },
  detail: {
    close: 'Close the detail',
    amount: 'amount',
    perInhabitant: 'per inhabitant',
    shares: '{{parentShare}} of {{parent}}, {{budgetShare}} of the budget',
    officialLabel: 'Official name: {{label}}',
    actionExplanation:
      'This [action](action) receives {{share}} of the funds of the [programme](programme) “{{programme}}”.',
    onlyActionExplanation:
      'This is the only [action](action) of the [programme](programme) “{{programme}}”.',
    singleNature: 'All of it goes to {{nature}}.',
    mainNature: 'The largest part goes to {{nature}} ({{share}}).',
    natureTitle: 'Nature of the spending',
    seeDetail: 'See detail',
    stateShareText:
      '{{label}}: {{amount}}, or {{share}} of the French State budget (without tax refunds) and {{cost}} per inhabitant.\nSource: Direction du budget, draft finance law {{year}}, payment appropriations. {{url}}',
    socialShareText:
      '{{label}}: {{amount}} of social protection benefits in France in {{year}}, or {{cost}} per inhabitant.\nSource: DREES, social protection accounts. {{url}}',
  },
  natures: {
    publicAuthorities: 'Grants to public authorities',
    staff: 'Staff',
    operations: 'Running costs',
    debtCharge: 'Debt charge',
    investment: 'Investment',
    transfers: 'Aid and transfers',
    financialOperations: 'Financial operations',
  },
  naturePhrases: {
    publicAuthorities: 'grants to public authorities',
    staff: 'staff costs',
    operations: 'running costs',
    debtCharge: 'the debt charge',
    investment: 'investment',
    transfers: 'aid and transfers',
    financialOperations: 'financial operations',
  },
  search: {
    title: 'Search the budget',
    placeholder: 'Prisons, schools, housing…',
    suggestionsTitle: 'Try searching for',
    suggestions:
      'prisons, schools, police, army, housing, firefighters, interest, universities, pensions, culture',
    hint: 'The search covers {{nodeCount}} missions, programmes and actions, and the branches of social protection.',
    approximate: 'No exact match. Close results:',
    socialPath: 'Social security, outside the State budget',
    missionPath: 'Mission of the State budget',
    noResultTitle: 'No result',
    noResultBody: 'Try a broader word, such as “school” or “housing”.',
  },
};
