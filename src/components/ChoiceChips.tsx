import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from './Badge';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** A choice between options of a chart, inside a card. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Badge
              label={option.label}
              tone={isSelected ? 'primary' : 'muted'}
              style={!isSelected && styles.unselected}
            />
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // The 44 pt targets reach into the gaps around the chips.
  group: { flexShrink: 1, columnGap: 0, marginVertical: -8 },
  unselected: { backgroundColor: 'transparent' },
});
