/** Resolves once the page's markup has stayed the same for 20 frames, which outlasts each animation's start. */
export function waitUntilStill(page) {
  return page.evaluate(async () => {
    let previousMarkup = '';
    for (let stillFrameCount = 0; stillFrameCount < 20; ) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      stillFrameCount = markup === previousMarkup ? stillFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}
