import type { BudgetNode } from '@src/domain/budget/types';
import type { Language } from '@src/domain/language';
import { formatShare } from '@src/format/numbers';
import { getI18n } from '@src/i18n/getI18n';

/** Term markup that explains `action` from its figures: its programme, its share and its nature. */
export function explainAction(
  action: BudgetNode,
  programme: BudgetNode,
  language: Language,
): string {
  const { t } = getI18n(language);
  const shareSentence = t(
    programme.children.length === 1
      ? 'budget.detail.onlyActionExplanation'
      : 'budget.detail.actionExplanation',
    {
      programme: programme.label[language],
      share: formatShare(action.amountEur, programme.amountEur, language),
    },
  );
  const [mainNature] = action.amountsByNature;
  const natureSentence = t(
    action.amountsByNature.length === 1
      ? 'budget.detail.singleNature'
      : 'budget.detail.mainNature',
    {
      nature: t(`budget.naturePhrases.${mainNature.nature}`),
      share: formatShare(mainNature.amountEur, action.amountEur, language),
    },
  );
  return `${shareSentence} ${natureSentence}`;
}
