import type { GlossaryTerm } from '@src/domain/glossary/createGlossarySearch';
import type { TermId } from '@src/domain/glossary/termIds';
import type { Language } from '@src/domain/language';
import { getI18n } from './getI18n';

export function getGlossaryTerm(id: TermId, language: Language): GlossaryTerm {
  const { t } = getI18n(language);
  return {
    id,
    term: t(`glossary.terms.${id}.term`),
    aliases: t(`glossary.terms.${id}.aliases`).split(', '),
    definition: t(`glossary.terms.${id}.definition`),
  };
}
