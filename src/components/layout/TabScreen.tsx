import { useScrollToTop } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@src/hooks/usePalette';
import { useManualRefresh } from '@src/hooks/useManualRefresh';
import { SPACING } from '@src/theme/metrics';
import { BackdropScrollView } from './BackdropScrollView';
import { BarTitle } from './BarTitle';
import { HeaderBar } from './HeaderBar';

const DEFAULT_OVERLAP = 120;

export interface TabScreenHandle {
  /**
   * Scrolls to the smallest offset that shows `element` down to `maxHeight`, or
   * to the top of `element` when that does not fit.
   */
  revealElement(element: View, maxHeight: number): void;
}

interface TabScreenProps {
  title: string;
  children: ReactNode;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  hero?: ReactNode;
  overlap?: number;
  /** Called while scrolling, with false once `hero` has left the screen. */
  onHeroVisibilityChange?(isVisible: boolean): void;
  ref?: Ref<TabScreenHandle>;
}

export const TabScreen = ({
  title,
  children,
  actions,
  hero,
  overlap = DEFAULT_OVERLAP,
  onHeroVisibilityChange,
  ref,
}: TabScreenProps): ReactElement => {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const { isRefreshing, refresh } = useManualRefresh();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const heroHeight = useRef(Infinity);
  useScrollToTop(scrollRef);

  useImperativeHandle(ref, () => ({
    revealElement(element, maxHeight) {
      if (contentRef.current === null) {
        return;
      }
      element.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const bottomAlignedY =
            top +
            Math.min(height, maxHeight) +
            SPACING.md -
            viewportHeight.current;
          const y = Math.max(Math.min(top - SPACING.md, bottomAlignedY), 0);
          scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
        },
      );
    },
  }));

  return (
    <View style={styles.screen}>
      <HeaderBar>
        <BarTitle variant="screenTitle">{title}</BarTitle>
        {actions}
      </HeaderBar>
      <BackdropScrollView
        scrollRef={scrollRef}
        contentRef={contentRef}
        hero={
          hero && (
            <View
              onLayout={event => {
                heroHeight.current = event.nativeEvent.layout.height;
              }}
            >
              {hero}
            </View>
          )
        }
        overlap={overlap}
        onLayout={event => {
          viewportHeight.current = event.nativeEvent.layout.height;
        }}
        onScroll={event =>
          onHeroVisibilityChange?.(
            event.nativeEvent.contentOffset.y < heroHeight.current,
          )
        }
        // A longer throttle can drop the last event on Android, and leave the hero reported as hidden.
        scrollEventThrottle={16}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={palette.onHeader}
            colors={[palette.primary]}
            progressBackgroundColor={palette.surface}
          />
        }
      >
        {children}
      </BackdropScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
