import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/Card';
import { EmptyState } from '@src/components/EmptyState';
import { Page } from '@src/components/layout/Page';
import { ListCard } from '@src/components/ListCard';
import { ListRow } from '@src/components/ListRow';
import { SearchField } from '@src/components/SearchField';
import { createGlossarySearch } from '@src/domain/glossary/createGlossarySearch';
import { TERM_IDS } from '@src/domain/glossary/termIds';
import { useLanguage } from '@src/hooks/useLanguage';
import { useModals } from '@src/hooks/useModals';
import { getGlossaryTerm } from '@src/i18n/getGlossaryTerm';

export const GlossaryPage = (): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openModal } = useModals();
  const [query, setQuery] = useState('');
  const searchGlossary = useMemo(
    () =>
      createGlossarySearch(TERM_IDS.map(id => getGlossaryTerm(id, language))),
    [language],
  );
  const terms = searchGlossary(query);

  return (
    <Page
      title={t('glossary.title')}
      accessory={
        <SearchField
          label={t('glossary.searchLabel')}
          placeholder={t('glossary.searchLabel')}
          query={query}
          onChangeQuery={setQuery}
        />
      }
    >
      {terms.length === 0 ? (
        <Card>
          <EmptyState
            title={t('glossary.noResultTitle')}
            body={t('glossary.noResultBody')}
          />
        </Card>
      ) : (
        <ListCard testID="glossary-list">
          {terms.map(({ id, term, definition }) => (
            <ListRow
              key={id}
              title={term}
              subtitle={definition}
              subtitleLineCount={1}
              onPress={() => openModal({ name: 'term', termId: id })}
            />
          ))}
        </ListCard>
      )}
    </Page>
  );
};
