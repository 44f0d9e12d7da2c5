import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@src/components/AppText';
import { Touchable } from '@src/components/Touchable';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useAnimatedTarget } from '@src/hooks/useAnimatedTarget';
import { RADIUS, SPACING } from '@src/theme/metrics';
import type { AlertFormValues } from './useAlertForm';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchFieldProps {
  control: Control<AlertFormValues>;
  name: 'isEnabled' | 'hasDailyReminder';
  label: string;
  hint?: string;
}

/** The whole row is the switch, which gives one large target and one screen reader element. */
export const SwitchField = ({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps): ReactElement => {
  const styles = useStyles();
  const { field } = useController({ control, name });
  const thumbX = useAnimatedTarget(field.value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbX.get() }],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, field.value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1 },
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.controlBorder,
    },
    checkedTrack: { backgroundColor: palette.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.onHeader,
    },
  }),
);
