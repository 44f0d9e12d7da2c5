import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  openTab,
  pressButton,
  pressClosingButton,
  pressElement,
} from '@test/app/actions';
import { holdCounter } from '@test/app/counterProbe';
import { createPhone, launchApp } from '@test/app/launchApp';

async function openTutorialPage(pageNumber) {
  await launchApp(createPhone({ settings: { tutorialDone: false } }));
  for (let page = 1; page < pageNumber; page += 1) {
    await pressButton('Next');
  }
}

async function swipePage(translationX) {
  const pan = createGestureController('tutorial-swipe');
  await act(async () => {
    pan.begin();
    pan.activate();
    pan.end({ translationX });
  });
  await advanceTime(0);
}

it.each([
  [2, -120, 3],
  [2, 120, 1],
  [2, -30, 2],
  [1, 120, 1],
])(
  'goes from page %i, on a swipe of %i pt, to page %i',
  async (startPage, translationX, expectedPage) => {
    await openTutorialPage(startPage);
    await swipePage(translationX);

    expect(
      screen.getByLabelText(`Page ${expectedPage} of 4`),
    ).toBeOnTheScreen();
  },
);

it('lets the user try the freeze', async () => {
  await openTutorialPage(2);
  await holdCounter();

  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
});

it('lets the user try a definition', async () => {
  await openTutorialPage(3);
  await pressElement(screen.getByRole('link', { name: 'GDP' }));

  expect(screen.getByText(/^Gross domestic product is/)).toBeOnTheScreen();
});

it('lets the user try the donut', async () => {
  await openTutorialPage(4);
  await pressButton(/^Defence:/);

  expect(screen.getByText('13.4%')).toBeOnTheScreen();
});

it('returns to More after a replay', async () => {
  await launchApp();
  await openTab('More');
  await pressButton(/^Replay the tutorial/);
  await pressClosingButton('Skip');

  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});
