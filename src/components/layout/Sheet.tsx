import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@src/components/IconButton';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { TIMING_CONFIG, useModalProgress } from '@src/hooks/useAnimatedTarget';
import { useModals } from '@src/hooks/useModals';
import { useScreenReaderFocus } from '@src/hooks/useScreenReaderFocus';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@src/theme/metrics';
import { BarTitle } from './BarTitle';
import { Scrim } from './Scrim';

const DISMISS_DISTANCE = 90;

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays visible under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

export const Sheet = ({
  title,
  children,
  footer,
}: SheetProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeModal } = useModals();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const titleRef = useScreenReaderFocus<Text>();
  const progress = useModalProgress();
  const dragY = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: event => {
      'worklet';
      dragY.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(closeModal);
      } else {
        dragY.set(withTiming(0, TIMING_CONFIG));
      }
    },
  });

  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - progress.get()) * windowHeight + dragY.get() },
    ],
  }));

  return (
    <>
      <Scrim opacity={progress} onPress={closeModal} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom }, sheetStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <BarTitle ref={titleRef} color="text">
                  {title}
                </BarTitle>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  variant="tinted"
                  onPress={closeModal}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      alignSelf: 'center',
      flexShrink: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
    },
    grabber: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: 2,
      backgroundColor: palette.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    body: {
      gap: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg,
    },
    footer: {
      paddingTop: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg,
    },
  }),
);
