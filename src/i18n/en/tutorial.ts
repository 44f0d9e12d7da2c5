export const tutorial = {
  skip: 'Skip',
  next: 'Next',
  finish: 'Get started',
  progress: 'Page {{page}} of {{pageCount}}',
  counter: {
    title: 'The debt, live',
    body: 'The counter starts from INSEE’s last official figure and estimates it at every moment.',
  },
  freeze: {
    title: 'Freeze the counter',
    body: 'Hold your finger on the amount to read it. Let go and it resumes. Try it here.',
  },
  terms: {
    title: 'A difficult word?',
    body: 'A long press on an underlined word shows its definition. Try it here.',
    example:
      '[Public debt](publicDebt) stands at {{gdpShare}} of [GDP](gdp) in {{quarter}}.',
  },
  budget: {
    others: 'The other missions',
    title: 'Where does the money go?',
    body: 'Tap a slice of the State budget to see what it pays for. Try it here.',
  },
};
