export const more = {
  glossaryHint: '{{count}} termes expliqués',
  sourcesHint: 'Origine et date de chaque chiffre',
  sourcesFailedHint_one: 'Une mise à jour a échoué',
  sourcesFailedHint_other: '{{count}} mises à jour ont échoué',
  methodHint: 'Comment le compteur est estimé',
  tutorial: 'Revoir le tutoriel',
  tutorialHint: 'L’essentiel en quatre écrans',
  privacy:
    'Sans compte, sans publicité. Aucune donnée personnelle n’est collectée.',
  preferences: {
    title: 'Langue et apparence',
    language: 'Langue',
    languages: { system: 'Langue du téléphone', fr: 'Français', en: 'English' },
    appearance: 'Apparence',
    appearances: { system: 'Automatique', light: 'Claire', dark: 'Sombre' },
    textSizeNote:
      'La taille du texte et la réduction des animations suivent les réglages du téléphone.',
  },
  about: {
    title: 'À propos',
    hint: 'Indépendance et vie privée',
    version: 'Version {{version}}',
    independenceTitle: 'Indépendance',
    independenceBody:
      'Dettoscope est indépendant de l’État et de tout parti. L’application présente des chiffres publics, sans commentaire politique.',
    privacyTitle: 'Aucune donnée collectée',
    privacyBody:
      'Ni compte, ni publicité, ni mesure d’audience. Vos réglages restent sur ce téléphone. L’application ne contacte que l’Insee, Eurostat, la BCE et la Bundesbank, sans cookie ni identifiant.',
    textsTitle: 'Textes',
    textsBody:
      'Les explications, les définitions et les traductions sont rédigées par un modèle de langage. Les chiffres et les intitulés officiels viennent des organismes cités dans Sources.',
    licencesTitle: 'Licences',
  },
};
