export const widget = {
  title: 'Widget and voice',
  hint: 'The debt without opening the app',
  pictureTitle: 'France’s public debt',
  addTitle: 'Add the widget',
  voiceTitle: 'Hear the debt',
  ios: {
    step1: 'Touch and hold an empty area of the Home Screen.',
    step2: 'Tap “Edit”, then “Add Widget”, or the + button.',
    step3: 'Search for Dettoscope, then choose a size.',
    refreshNote:
      'The amount is rounded to the million and moves about every five minutes.',
    voice:
      'Ask Siri: “What is the Debt of France?” or “Get the debt from Dettoscope”. It answers:',
    voiceNote:
      'The shortcut is also in the Shortcuts app, where you can give it any name you like.',
  },
  android: {
    step1: 'Touch and hold an empty area of the home screen.',
    step2: 'Tap “Widgets”, then find Dettoscope.',
    step3: 'Drag the widget to where you want it.',
    refreshNote:
      'The amount is rounded to the million. Android refreshes it every 30 minutes at best, so the widget gives the time of its estimate.',
    voice:
      'Touch and hold the Dettoscope icon, then tap “Hear the debt of France”. Your phone answers:',
    voiceNote:
      'You can drag this shortcut to the home screen. Some assistants also understand “Open debt of France in Dettoscope”.',
  },
};
