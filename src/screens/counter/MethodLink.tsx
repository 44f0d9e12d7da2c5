import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/Card';
import { ListRow } from '@src/components/ListRow';
import { useModals } from '@src/hooks/useModals';

export const MethodLink = (): ReactElement => {
  const { t } = useTranslation();
  const { openModal } = useModals();
  return (
    <Card isList>
      <ListRow
        icon={Calculator}
        title={t('counter.methodLink')}
        subtitle={t('counter.methodHint')}
        onPress={() => openModal({ name: 'method' })}
      />
    </Card>
  );
};
