import type { ReactElement } from 'react';
import { StyleSheet, Text, type GestureResponderEvent } from 'react-native';
import { AppText, type AppTextProps } from '@src/components/AppText';
import type { TermId } from '@src/domain/glossary/termIds';
import { parseTermMarkup } from '@src/domain/glossary/termMarkup';
import { useModals } from '@src/hooks/useModals';

interface TermProps {
  termId: TermId;
  text: string;
}

const Term = ({ termId, text }: TermProps): ReactElement => {
  const { openTerm } = useModals();

  // Nested text cannot be measured, so the popover points at the touch.
  function handlePress(event?: GestureResponderEvent): void {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    openTerm({
      termId,
      anchor: pageX && pageY ? { x: pageX, y: pageY } : null,
    });
  }

  // VoiceOver skips a nested link declared with `role`, and TalkBack offers only the tap.
  return (
    <Text
      accessibilityRole="link"
      onPress={handlePress}
      onLongPress={handlePress}
      style={styles.term}
    >
      {text}
    </Text>
  );
};

interface TermTextProps extends Omit<AppTextProps, 'children'> {
  /** Text in which `[words](termId)` marks a glossary term. */
  markup: string;
}

export const TermText = ({
  markup,
  ...textProps
}: TermTextProps): ReactElement => (
  <AppText {...textProps}>
    {parseTermMarkup(markup).map(({ text, termId }, index) =>
      termId === null ? text : <Term key={index} termId={termId} text={text} />,
    )}
  </AppText>
);

const styles = StyleSheet.create({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
