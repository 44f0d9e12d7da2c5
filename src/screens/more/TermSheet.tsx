import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Badge } from '@src/components/Badge';
import { ChipRow } from '@src/components/ChipRow';
import { Sheet } from '@src/components/layout/Sheet';
import type { TermId } from '@src/domain/glossary/termIds';
import { useLanguage } from '@src/hooks/useLanguage';
import { getGlossaryTerm } from '@src/i18n/getGlossaryTerm';
import { SPACING } from '@src/theme/metrics';

export const TermSheet = ({ termId }: { termId: TermId }): ReactElement => {
  const { t } = useTranslation();
  const { term, definition, aliases } = getGlossaryTerm(termId, useLanguage());
  return (
    <Sheet title={term}>
      <AppText variant="lead">{definition}</AppText>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {t('glossary.aliases')}
      </AppText>
      <ChipRow style={styles.aliases}>
        {aliases.map(alias => (
          <Badge key={alias} tone="neutral" label={alias} />
        ))}
      </ChipRow>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  aliases: {
    rowGap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
