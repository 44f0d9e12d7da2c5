import { fireEvent, screen, within } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '@test/app/actions';
import { createPhone, launchApp } from '@test/app/launchApp';

describe.each([
  {
    languageCode: 'en',
    term: 'GDP',
    definition: /^Gross domestic product is/,
    more: 'More',
    glossary: /^Glossary/,
    spread: /^Spread/,
    link: 'Open the glossary',
  },
  {
    languageCode: 'fr',
    term: 'PIB',
    definition: /^Le produit intérieur brut mesure/,
    more: 'Plus',
    glossary: /^Glossaire/,
    spread: /^Écart de taux \(spread\)/,
    link: 'Voir le glossaire',
  },
])(
  'terms in $languageCode',
  ({ languageCode, term, definition, more, glossary, spread, link }) => {
    const getTermRows = () =>
      within(screen.getByTestId('glossary-list')).getAllByRole('button');

    function touchTerm(eventName) {
      fireEvent(screen.getByRole('link', { name: term }), eventName, {
        nativeEvent: { pageX: 100, pageY: 400 },
      });
    }

    async function openGlossary() {
      await openTab(more);
      await pressButton(glossary);
    }

    beforeEach(() => launchApp(createPhone({ languageCode })));

    it.each(['longPress', 'press'])('shows a definition on %s', eventName => {
      touchTerm(eventName);

      expect(screen.getByText(definition)).toBeOnTheScreen();
    });

    it('links from a definition to the glossary', async () => {
      touchTerm('longPress');
      await pressButton(link);

      expect(screen.getByRole('heading', { name: glossary })).toBeOnTheScreen();
    });

    it('lists 25 terms', async () => {
      await openGlossary();

      expect(getTermRows()).toHaveLength(25);
    });

    it('finds one term for "spread"', async () => {
      await openGlossary();
      await typeText(screen.getByRole('searchbox'), 'spread');

      expect(getTermRows()).toHaveLength(1);
      expect(getTermRows()[0]).toHaveTextContent(spread);
    });
  },
);
