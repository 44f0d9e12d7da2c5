import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useModals } from '@src/hooks/useModals';
import type { Citation } from '@src/store/datasetDeclarations';
import { SPACING } from '@src/theme/metrics';
import { Button } from './Button';

/** Names the publishers of `citations` and opens the Sources page. */
export const SourceLink = ({
  citations,
}: {
  citations: Citation[];
}): ReactElement => {
  const { t } = useTranslation();
  const { openModal } = useModals();
  const publisherIds = [
    ...new Set(citations.map(citation => citation.publisher)),
  ];
  const publishers = publisherIds
    .map(id => t(`sources.publishers.${id}`))
    .join(', ');
  return (
    <Button
      variant="link"
      label={t('common.sourceLine', { count: publisherIds.length, publishers })}
      trailingIcon={ChevronRight}
      onPress={() => openModal({ name: 'sources' })}
      style={styles.link}
    />
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'center', maxWidth: '100%', marginVertical: -SPACING.sm },
});
