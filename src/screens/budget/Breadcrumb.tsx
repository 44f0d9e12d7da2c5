import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Text } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Icon } from '@src/components/Icon';
import { Touchable } from '@src/components/Touchable';
import type { BudgetPathStep } from '@src/domain/budget/listing';
import { getLastItem } from '@src/domain/getLastItem';
import { useLanguage } from '@src/hooks/useLanguage';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { SPACING } from '@src/theme/metrics';

interface BreadcrumbProps {
  path: BudgetPathStep[];
  onGoToStep(stepIndex: number): void;
  /** Changes when the title must take the screen reader's focus; null leaves the focus alone. */
  focusKey: number | null;
}

/** A link to each level above, then the title of the current level. */
export const Breadcrumb = ({
  path,
  onGoToStep,
  focusKey,
}: BreadcrumbProps): ReactElement => {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleRef = useScreenReaderFocus<Text>(focusKey);

  function getStepLabel({ parent, offset }: BudgetPathStep): string {
    if (offset > 0) {
      return t('budget.othersFromRank', { rank: offset + 1 });
    }
    return parent === null
      ? t('budget.breadcrumb.root')
      : parent.label[language];
  }

  return (
    <View>
      {path.length > 1 && (
        <View style={styles.links}>
          {path.slice(0, -1).map((step, index) => (
            <Touchable
              key={index}
              aria-label={t('budget.breadcrumb.goUp', {
                label: getStepLabel(step),
              })}
              onPress={() => onGoToStep(index)}
              style={styles.link}
            >
              <Icon icon={ChevronLeft} size={16} />
              <AppText
                variant="labelStrong"
                color="primary"
                numberOfLines={2}
                style={styles.linkLabel}
              >
                {getStepLabel(step)}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
      <AppText ref={titleRef} role="heading" variant="cardTitle" isCentered>
        {path.length > 1
          ? getStepLabel(getLastItem(path))
          : t('budget.stateTitle')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: -SPACING.md,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  linkLabel: { flexShrink: 1 },
});
