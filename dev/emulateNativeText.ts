import { useRef, type PointerEvent, type ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  type GestureResponderEvent,
  type TextProps,
  type TextStyle,
} from 'react-native';

const LONG_PRESS_DELAY_MS = 500;

/** A `forwardRef` component, which is what react-native-web 0.21 exports for both. */
interface WebTextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleFont(props: TextProps, fontScale: number): TextStyle {
  const { fontSize, lineHeight }: TextStyle =
    StyleSheet.flatten(props.style) ?? {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** On a phone, page coordinates start at the screen's edge. */
function createPressEvent({
  pageX,
  pageY,
}: PointerEvent): GestureResponderEvent {
  const screenLeft = document.body.getBoundingClientRect().left;
  return {
    nativeEvent: { pageX: pageX && pageX - screenLeft, pageY },
  } as GestureResponderEvent;
}

function usePressHandlers({ onPress, onLongPress }: TextProps): object {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (onLongPress === undefined) {
    return {};
  }
  const cancelTimer = () => clearTimeout(timer.current);
  return {
    onPress: (event: PointerEvent) => onPress?.(createPressEvent(event)),
    onPointerDown(event: PointerEvent) {
      timer.current = setTimeout(
        onLongPress,
        LONG_PRESS_DELAY_MS,
        createPressEvent(event),
      );
    },
    onPointerUp: cancelTimer,
    onPointerLeave: cancelTimer,
    onPointerCancel: cancelTimer,
  };
}

/** Adds font scaling and `Text.onLongPress`, which react-native-web lacks. */
export function emulateNativeText(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const renderBase = component.render;
    component.render = function NativeLikeText(props, ref) {
      const style = [props.style, scaleFont(props, fontScale)];
      return renderBase({ ...props, ...usePressHandlers(props), style }, ref);
    };
  }
}
