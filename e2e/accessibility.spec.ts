import axe from 'axe-core';
import { expect, test } from './fixtures';
import { waitUntilStill } from './waitUntilStill';
import { walkFailureStates, walkScreens } from './walkScreens';

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(document.body, { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Terms are inline text, and the list beside a donut has a full-size row for each slice. */
function findSmallTargets(page) {
  return page
    .locator(
      'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.checkVisibility() &&
            element.dataset.testid !== 'donut-slice',
        )
        .filter(
          element => Math.min(element.offsetWidth, element.offsetHeight) < 44,
        )
        .map(
          element =>
            `small target: ${element.ariaLabel ?? element.textContent}`,
        ),
    );
}

/** Finds text that leaves the screen or breaks inside a word. */
function findClippedTexts(page) {
  return page.locator('[dir=auto]').evaluateAll(elements => {
    const screenWidth = document.body.clientWidth;

    function isClipped(element) {
      const range = document.createRange();
      const textNodes = document.createTreeWalker(
        element,
        NodeFilter.SHOW_TEXT,
      );
      while (textNodes.nextNode()) {
        for (const word of textNodes.currentNode.data.matchAll(/[^ \n–-]+/g)) {
          range.setStart(textNodes.currentNode, word.index);
          range.setEnd(textNodes.currentNode, word.index + word[0].length);
          const [rect, ...otherRects] = range.getClientRects();
          // A word of 15 characters or more can be wider than a card, and has to break.
          const isBroken = otherRects.length > 0 && word[0].length < 15;
          if (isBroken || rect.left < 0 || rect.right > screenWidth) {
            return true;
          }
        }
      }
      return false;
    }

    return elements
      .filter(
        element => element.matches('div, h1') && element.checkVisibility(),
      )
      .filter(element => !element.closest('[data-testid=chart-table]'))
      .filter(
        element =>
          getComputedStyle(element).textOverflow !== 'ellipsis' &&
          isClipped(element),
      )
      .map(element => `clipped text: ${element.textContent}`);
  });
}

const WALKS = [
  {
    name: 'screens',
    walk: walkScreens,
    start: (app, query) => app.install(query),
  },
  {
    name: 'failure states',
    walk: walkFailureStates,
    start: (app, query) =>
      app.launch(`${query}&sources=failing&permission=denied`),
  },
];

function testWalks(title, query, findProblems) {
  for (const { name, walk, start } of WALKS) {
    test(`the ${name} have ${title}`, async ({ app, page }) => {
      const problems = [];
      await start(app, query);
      await walk(app, async screenName => {
        await waitUntilStill(page);
        problems.push(
          ...(await findProblems(page)).map(
            problem => `${screenName}: ${problem}`,
          ),
        );
      });

      expect(problems).toEqual([]);
    });
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });
    testWalks('no serious axe violation', '', findAxeViolations);
  });
}

testWalks('no target under 44 pt', '', findSmallTargets);

for (const locale of ['fr', 'en']) {
  test.describe(`in ${locale}, 320 pt wide at 200 %`, () => {
    test.use({ locale, viewport: { width: 320, height: 662 } });
    testWalks('no clipped text', 'fontScale=2', findClippedTexts);
  });
}

test('the focus moves into a sheet', async ({ app, page }) => {
  await app.launch();
  await page.getByTestId('household-button').click();

  await expect(
    page.getByRole('heading', { name: 'My household’s share' }),
  ).toBeFocused();
});

test('the focus moves to a new budget level', async ({ app, page }) => {
  await app.launch();
  await app.openTab('budget');
  await app.pressButton('Defence:');
  await app.pressButton('See detail');

  await expect(page.getByRole('heading', { name: 'Defence' })).toBeFocused();
});
