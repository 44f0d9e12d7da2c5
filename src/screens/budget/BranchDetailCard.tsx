import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TermText } from '@src/components/terms/TermText';
import type { SocialBranch } from '@src/domain/budget/types';
import { useLanguage } from '@src/hooks/useLanguage';
import { SHIPPED_DATASETS } from '@src/store/datasetDeclarations';
import { DetailCard, type SelectionProps } from './DetailCard';

interface BranchDetailCardProps extends SelectionProps {
  branch: SocialBranch;
  year: number;
}

export const BranchDetailCard = ({
  branch,
  year,
  ...selectionProps
}: BranchDetailCardProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { url } = SHIPPED_DATASETS.socialProtection;
  return (
    <DetailCard
      {...selectionProps}
      buildShareText={figures =>
        t('budget.detail.socialShareText', { ...figures, year, url })
      }
    >
      <TermText markup={branch.explanation[language]} />
    </DetailCard>
  );
};
