import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@src/components/AppText';
import { Button } from '@src/components/Button';
import { BarTitle, MAX_BAR_TITLE_SCALE } from '@src/components/layout/BarTitle';
import { Column } from '@src/components/layout/Column';
import { HeaderBar } from '@src/components/layout/HeaderBar';
import { Touchable } from '@src/components/Touchable';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { usePalette } from '@src/hooks/usePalette';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { AppMark } from '@src/images/AppMark';
import { HeaderArtwork } from '@src/images/HeaderArtwork';
import { SPACING } from '@src/theme/metrics';
import { BudgetDemo } from './BudgetDemo';
import { CounterDemo } from './CounterDemo';
import { PageDots } from './PageDots';
import { TermsDemo } from './TermsDemo';
import { SLIDE_DISTANCE, useSwipePager } from './useSwipePager';

const PAGES = [
  { id: 'counter', demo: <CounterDemo hasTouchHint={false} /> },
  { id: 'freeze', demo: <CounterDemo hasTouchHint /> },
  { id: 'terms', demo: <TermsDemo /> },
  { id: 'budget', demo: <BudgetDemo /> },
] as const;

/** `onFinish` is called by Skip and by the last page's button. */
export const Tutorial = ({ onFinish }: { onFinish(): void }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { pageIndex, offsetX, gesture, turnPage } = useSwipePager(PAGES.length);
  const titleRef = useScreenReaderFocus<Text>(pageIndex);
  const { id, demo } = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;

  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offsetX.get()) / SLIDE_DISTANCE, 0),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <View
      style={[styles.screen, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <HeaderBar>
        <AppMark size={26} color={palette.onHeader} />
        <BarTitle variant="cardTitle">{t('common.appName')}</BarTitle>
        <Touchable onPress={onFinish}>
          <AppText
            variant="bodyStrong"
            color="onHeader"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_TITLE_SCALE}
          >
            {t('tutorial.skip')}
          </AppText>
        </Touchable>
      </HeaderBar>
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} style={styles.content}>
            <View style={styles.stage}>
              <HeaderArtwork palette={palette} />
              <Animated.View style={[styles.demo, slideStyle]}>
                <Column>{demo}</Column>
              </Animated.View>
            </View>
            <Animated.View style={slideStyle}>
              <Column style={styles.texts}>
                <AppText
                  ref={titleRef}
                  role="heading"
                  variant="mediumFigure"
                  isCentered
                >
                  {t(`tutorial.${id}.title`)}
                </AppText>
                <AppText variant="lead" color="textSecondary" isCentered>
                  {t(`tutorial.${id}.body`)}
                </AppText>
              </Column>
            </Animated.View>
          </View>
        </GestureDetector>
      </ScrollView>
      <Column>
        <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
        <Button
          label={t(isLastPage ? 'tutorial.finish' : 'tutorial.next')}
          onPress={isLastPage ? onFinish : () => turnPage(1)}
        />
      </Column>
    </View>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    content: { flexGrow: 1 },
    stage: { flexGrow: 1, justifyContent: 'center' },
    demo: { paddingVertical: SPACING.lg },
    // One height for all pages, so that the blue area keeps its size.
    texts: { minHeight: 170, paddingTop: 28, paddingBottom: SPACING.sm },
  }),
);
