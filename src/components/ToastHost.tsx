import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import type { ToastType } from '@src/hooks/showToast';
import { useAnimationDurationMs } from '@src/hooks/useAnimatedTarget';
import { useLayout } from '@src/hooks/useLayout';
import { usePalette } from '@src/hooks/usePalette';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the tab bar, and the button at the foot of a sheet. */
const BOTTOM_CLEARANCE = 80;

interface ToastCardProps {
  type: ToastType;
  message: string | undefined;
}

/** Hidden from screen readers, to which `showToast` announces the message. */
const ToastCard = ({ type, message }: ToastCardProps): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const { contentWidth } = useLayout();
  return (
    <View aria-hidden style={[styles.card, { width: contentWidth }]}>
      <View style={[styles.bar, { backgroundColor: palette[type] }]} />
      <Icon
        icon={type === 'success' ? CircleCheck : CircleAlert}
        color={type}
      />
      <AppText variant="labelStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
};

export const ToastHost = (): ReactElement => (
  <Toast
    config={TOAST_CONFIG}
    animationConfig={{ type: 'timing', duration: useAnimationDurationMs() }}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + BOTTOM_CLEARANCE}
  />
);

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 52,
      padding: SPACING.md,
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: palette.controlBorder,
      backgroundColor: palette.surfaceTint,
      boxShadow: `0 4px 14px ${palette.shadow}`,
    },
    bar: { alignSelf: 'stretch', width: 3, borderRadius: 2 },
    message: { flex: 1 },
  }),
);
