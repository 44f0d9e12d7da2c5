import { buildDebtSegments } from '@src/domain/debt/buildDebtSegments';
import { estimateDebtCents } from '@src/domain/debt/estimateDebtCents';
import type { Language } from '@src/domain/language';
import { formatBillionsInWords, formatEuroMillions } from '@src/format/amounts';
import { formatQuarter } from '@src/format/dates';
import vectors from './counter.json';

// Only Swift and Kotlin read the file, so they alone run `validFiles` and `invalidFiles`.

describe.each(vectors.counters)('$name', ({ trend, file, estimates }) => {
  it('builds the segments that the native code reads', () => {
    expect(buildDebtSegments(trend)).toEqual(
      file.segments.map(segment => ({
        startEpochSeconds: segment.startEpochSeconds,
        startDebtEur: expect.closeTo(segment.startDebtEur, 2),
        rateEurPerSecond: expect.closeTo(segment.rateEurPerSecond, 9),
      })),
    );
  });

  it.each(estimates)('estimates $instant', ({ instant, expectedCents }) => {
    const cents = estimateDebtCents(file.segments, Date.parse(instant));

    expect(Math.abs(cents - expectedCents)).toBeLessThanOrEqual(1);
  });
});

describe.each(vectors.amounts)('$amountEur in $language', vector => {
  const language = vector.language as Language;

  it('rounds to the million', () => {
    expect(formatEuroMillions(vector.amountEur, language)).toBe(
      vector.expectedMillions,
    );
  });

  it('rounds to the billion in words', () => {
    expect(formatBillionsInWords(vector.amountEur, language)).toBe(
      vector.expectedWords,
    );
  });
});

it.each(vectors.quarters)('formats $quarter in $language', vector => {
  expect(formatQuarter(vector.quarter, vector.language as Language)).toBe(
    vector.expected,
  );
});
