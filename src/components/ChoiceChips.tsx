import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, CHIP_PADDING } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './SegmentedControl';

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
          <Chip
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            tone={isSelected ? 'primary' : 'plain'}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, columnGap: 0, marginVertical: -CHIP_PADDING },
});
