import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@src/components/AppText';
import { Icon } from '@src/components/Icon';
import { Touchable } from '@src/components/Touchable';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import type { TabName } from '@src/hooks/routes';
import { MAX_CONTENT_WIDTH, SPACING } from '@src/theme/metrics';
import { FONTS } from '@src/theme/typography';

const ICONS: Record<TabName, LucideIcon> = {
  counter: Gauge,
  budget: ChartPie,
  rates: TrendingUp,
  europe: Globe,
  more: Ellipsis,
};

/** The width of the longest label, "Compteur" in bold, at 100 % text size. */
const MAX_LABEL_WIDTH = 62;

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) /
    state.routes.length;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';

          function selectTab(): void {
            // The event lets the current tab scroll to its top.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              accessibilityLargeContentTitle={label}
              accessibilityShowsLargeContentViewer
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon icon={ICONS[name]} size={24} color={color} />
              <AppText
                variant="micro"
                color={color}
                maxFontSizeMultiplier={Math.max(tabWidth / MAX_LABEL_WIDTH, 1)}
                numberOfLines={1}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    tabs: {
      alignSelf: 'center',
      flexDirection: 'row',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
    selectedLabel: { fontFamily: FONTS.bold },
  }),
);
