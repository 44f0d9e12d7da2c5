import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '@src/hooks/createThemedStyles';
import { useLayout } from '@src/hooks/useLayout';
import { RADIUS, SPACING } from '@src/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  /** The name of the group, for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A choice between views of a screen, on the blue header. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.rowSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="labelStrong"
                color={isSelected ? 'primary' : 'onHeader'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette =>
  StyleSheet.create({
    track: { borderRadius: RADIUS.button, backgroundColor: palette.headerWell },
    row: { flexDirection: 'row' },
    segment: { padding: 3 },
    rowSegment: { flex: 1 },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.button - 3,
    },
    selectedThumb: { backgroundColor: palette.surface },
  }),
);
