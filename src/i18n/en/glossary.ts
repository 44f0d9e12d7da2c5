export const glossary = {
  title: 'Glossary',
  searchLabel: 'Search for a term',
  open: 'Open the glossary',
  aliases: 'Related words',
  noResultTitle: 'No term found',
  noResultBody: 'Check the spelling, or clear the search to see every term.',
  terms: {
    publicDebt: {
      term: 'Public debt',
      aliases: 'Maastricht debt, dette publique',
      definition:
        'All the borrowing that the State, local authorities and social security funds have not yet repaid. It is gross: what they own is not deducted.',
    },
    generalGovernment: {
      term: 'General government',
      aliases: 'administrations publiques, local authorities',
      definition:
        'The State and its agencies, local authorities and social security funds. Public debt and the public deficit cover all of them.',
    },
    gdp: {
      term: 'GDP',
      aliases: 'gross domestic product, PIB',
      definition:
        'Gross domestic product is the value of the goods and services produced in a country in one year. Debt as a share of GDP lets you compare countries and periods.',
    },
    deficit: {
      term: 'Deficit',
      aliases: 'budget balance, net borrowing',
      definition:
        'The shortfall when a year’s spending exceeds its revenue. It is covered by borrowing, which adds to the debt.',
    },
    interest: {
      term: 'Interest',
      aliases: 'debt charge, coupon',
      definition:
        'The amount paid to lenders each year for the use of their money. It does not include repaying the sum borrowed.',
    },
    governmentBond: {
      term: 'Government bond (OAT)',
      aliases: 'obligation assimilable du Trésor, sovereign bond',
      definition:
        'A security that the State sells in order to borrow. It pays interest to the holder, then is repaid on a set date. French bonds are called OATs.',
    },
    yield: {
      term: '10-year yield',
      aliases: 'borrowing cost, bond rate',
      definition:
        'The yearly return of a government bond due in ten years, at its market price. It shows the cost of new borrowing, not of the debt already issued.',
    },
    spread: {
      term: 'Spread',
      aliases: 'yield gap, risk premium, écart de taux',
      definition:
        'The difference between two countries’ borrowing rates for the same term. Here it is the French 10-year yield minus the German one.',
    },
    basisPoint: {
      term: 'Basis point',
      aliases: 'bp',
      definition:
        'One hundredth of a percentage point. A rate that goes from 3.00% to 3.25% rises by 25 basis points.',
    },
    bund: {
      term: 'Bund',
      aliases: 'German bond, Germany',
      definition:
        'The bond of the German federal government. Its 10-year yield is the benchmark for comparing euro area countries.',
    },
    ecb: {
      term: 'ECB',
      aliases: 'European Central Bank, BCE',
      definition:
        'The European Central Bank runs monetary policy for the euro area. It aims for 2% inflation over the medium term.',
    },
    policyRates: {
      term: 'Policy rates',
      aliases: 'key rates, deposit rate, refinancing, marginal lending',
      definition:
        'The three rates at which the ECB lends to banks or pays on their deposits. They influence other interest rates in the euro area.',
    },
    euroArea: {
      term: 'Euro area',
      aliases: 'eurozone, single currency',
      definition:
        'The European Union countries whose currency is the euro. There have been 21 since Bulgaria joined in January 2026.',
    },
    maastrichtCriteria: {
      term: 'Maastricht criteria',
      aliases: 'stability pact, reference value',
      definition:
        'The reference values that the EU treaties set for public finances: 3% of GDP for the deficit and 60% of GDP for the debt.',
    },
    stateBudget: {
      term: 'General budget',
      aliases: 'State budget',
      definition:
        'The main part of the State’s spending and revenue. It includes neither the social security budget nor those of local authorities.',
    },
    draftFinanceLaw: {
      term: 'Draft finance law',
      aliases: 'PLF, finance bill',
      definition:
        'The State budget that the government proposes in the autumn for the next year. Parliament can amend it before voting on it.',
    },
    paymentAppropriations: {
      term: 'Payment appropriations',
      aliases: 'crédits de paiement, CP',
      definition:
        'The most that the State may pay during the year for an item. Commitment authorisations, by contrast, cap what it may promise over several years.',
    },
    mission: {
      term: 'Mission',
      aliases: 'public policy',
      definition:
        'The first level of the State budget: a broad public policy, such as justice or defence. Parliament votes the funds mission by mission.',
    },
    programme: {
      term: 'Programme',
      aliases: 'budget envelope',
      definition:
        'The second level of the budget: a part of a mission’s funds, run by a single ministry. The prison service is a programme of the Justice mission.',
    },
    action: {
      term: 'Action',
      aliases: 'budget line',
      definition:
        'The third level of the budget: the planned use of part of a programme’s funds. This breakdown is indicative.',
    },
    taxRefunds: {
      term: 'Tax refunds',
      aliases: 'tax credits, rebates',
      definition:
        'Tax that the State hands back or cancels: overpayments, VAT credits and tax credits. The budget lists it as spending, but it is deducted from revenue.',
    },
    stateOperator: {
      term: 'State operator',
      aliases: 'agency, public body',
      definition:
        'A body separate from the State, which funds and controls it to provide a public service. Universities, the CNRS and Météo-France are operators.',
    },
    pensionContributions: {
      term: 'State pension contributions',
      aliases: 'CAS Pensions, employer contributions',
      definition:
        'What the State pays, as an employer, to fund the pensions of its civil servants and military staff. These sums count as staff costs in each mission.',
    },
    socialSecurity: {
      term: 'Social security',
      aliases: 'Sécurité sociale, health insurance',
      definition:
        'The compulsory schemes that cover illness, accidents at work, basic pensions, families and long-term care. Their budget is voted apart from the State’s.',
    },
    socialProtection: {
      term: 'Social protection',
      aliases: 'welfare, benefits',
      definition:
        'All the benefits that cover life’s risks. Besides social security, it takes in unemployment insurance, complementary schemes, and benefits from the State and local authorities.',
    },
  },
};
