import fc from 'fast-check';

/** Tokens that mean something in XML, CSV or JSON. */
const SYNTAX_TOKENS = [
  '',
  '0',
  '9',
  '-',
  '.',
  ',',
  '"',
  '\n',
  '<',
  '>',
  '{',
  '}',
  '[',
  ']',
  'e99',
  'NaN',
  'null',
  '__proto__',
];

interface Edit {
  index: number;
  deleteCount: number;
  insertedText: string;
}

function applyEdit(
  text: string,
  { index, deleteCount, insertedText }: Edit,
): string {
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

/** Generates `text` with one to three edits, or cut short. */
export function generateMutations(text: string): fc.Arbitrary<string> {
  const index = fc.noBias(fc.nat(text.length));
  const edit = fc.record({
    index,
    deleteCount: fc.nat(4),
    insertedText: fc.oneof(
      fc.constantFrom(...SYNTAX_TOKENS),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  });
  return fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .array(edit, { minLength: 1, maxLength: 3 })
        .map(edits => edits.reduce(applyEdit, text)),
    },
    { weight: 1, arbitrary: index.map(length => text.slice(0, length)) },
  );
}
