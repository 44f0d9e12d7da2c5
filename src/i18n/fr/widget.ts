export const widget = {
  title: 'Widget et commande vocale',
  hint: 'La dette sans ouvrir l’application',
  pictureTitle: 'Dette publique de la France',
  addTitle: 'Ajouter le widget',
  voiceTitle: 'Écouter la dette',
  ios: {
    step1: 'Maintenez le doigt sur une zone vide de l’écran d’accueil.',
    step2: 'Touchez « Modifier », puis « Ajouter un widget », ou le bouton +.',
    step3: 'Cherchez Dettoscope, puis choisissez la taille.',
    refreshNote:
      'Le montant est arrondi au million et avance toutes les cinq minutes environ.',
    voice:
      'Demandez à Siri : « Quelle est la Dette de la France ? » ou « Donne-moi la dette avec Dettoscope ». Il répond :',
    voiceNote:
      'Le raccourci figure aussi dans l’app Raccourcis, où vous pouvez lui donner le nom de votre choix.',
  },
  android: {
    step1: 'Maintenez le doigt sur une zone vide de l’écran d’accueil.',
    step2: 'Touchez « Widgets », puis cherchez Dettoscope.',
    step3: 'Faites glisser le widget à l’endroit voulu.',
    refreshNote:
      'Le montant est arrondi au million. Android l’actualise au mieux toutes les 30 minutes : le widget indique l’heure de son calcul.',
    voice:
      'Maintenez le doigt sur l’icône de Dettoscope, puis touchez « Écouter la dette de la France ». Le téléphone répond :',
    voiceNote:
      'Vous pouvez faire glisser ce raccourci sur l’écran d’accueil. L’assistant vocal d’Android ne peut pas le lancer en français.',
  },
};
