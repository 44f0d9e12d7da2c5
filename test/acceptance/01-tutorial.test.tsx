import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/app/actions';
import { launchApp, relaunchApp } from '@test/app/launchApp';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { PUBLISHED_RECORDS } from '@test/fixtures/publishedRecords';

describe.each([
  {
    languageCode: 'en',
    title: 'The debt, live',
    next: 'Next',
    finish: 'Get started',
    skip: 'Skip',
    tab: 'Counter',
  },
  {
    languageCode: 'fr',
    title: 'La dette, en direct',
    next: 'Suivant',
    finish: 'Commencer',
    skip: 'Passer',
    tab: 'Compteur',
  },
])(
  'a fresh install in $languageCode',
  ({ languageCode, title, next, finish, skip, tab }) => {
    const launchFreshInstall = () =>
      launchApp(createFakeServices(PUBLISHED_RECORDS, languageCode));

    async function finishTutorial() {
      for (const name of [next, next, next, finish]) {
        await pressButton(name);
      }
    }

    it('opens on the tutorial, in place of the tabs', async () => {
      await launchFreshInstall();

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.queryByRole('tab')).toBeNull();
    });

    it('shows Counter after the last page', async () => {
      await launchFreshInstall();
      await finishTutorial();

      expect(screen.getByRole('tab', { name: tab })).toBeSelected();
    });

    it.each([
      ['finishing', finishTutorial],
      ['skipping', () => pressButton(skip)],
    ])(
      'shows no tutorial on the launch after %s it',
      async (_name, leaveTutorial) => {
        const services = await launchFreshInstall();
        await leaveTutorial();
        await relaunchApp(services);

        expect(screen.queryByText(title)).toBeNull();
        expect(screen.getByRole('tab', { name: tab })).toBeSelected();
      },
    );
  },
);
