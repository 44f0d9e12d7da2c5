export const more = {
  glossaryHint: '{{count}} terms explained',
  sourcesHint: 'Origin and date of every figure',
  sourcesFailedHint_one: 'One update failed',
  sourcesFailedHint_other: '{{count}} updates failed',
  methodHint: 'How the counter is estimated',
  tutorial: 'Replay the tutorial',
  tutorialHint: 'The basics in four screens',
  privacy: 'No account, no ads. No personal data is collected.',
  preferences: {
    title: 'Language and appearance',
    language: 'Language',
    languages: { system: 'Phone’s language', fr: 'Français', en: 'English' },
    appearance: 'Appearance',
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    textSizeNote: 'Text size and reduced motion follow your phone’s settings.',
  },
  about: {
    title: 'About',
    hint: 'Independence and privacy',
    version: 'Version {{version}}',
    independenceTitle: 'Independence',
    independenceBody:
      'Dettoscope is independent of the State and of any party. It presents public figures without political comment.',
    privacyTitle: 'No data collected',
    privacyBody:
      'No account, no ads and no analytics. Your settings stay on this phone. The app contacts only INSEE, Eurostat, the ECB and the Bundesbank, with no cookie or identifier.',
    textsTitle: 'Texts',
    textsBody:
      'Explanations, definitions and translations are written by a language model. Figures and official names come from the bodies listed under Sources.',
    licencesTitle: 'Licences',
  },
};
