import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

/** Leaves room above the focused field for its label. */
const FOCUS_MARGIN = 36;

/** A padded column of controls that scrolls the focused field into view when the keyboard opens. */
export function FormScrollView({ children, ...scrollProps }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) => scrollRef.current?.scrollTo({ y: Math.max(0, y - FOCUS_MARGIN) }),
        // The focused field is in a sheet or on another screen.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" indicatorStyle="white" {...scrollProps}>
      <View ref={contentRef} collapsable={false} className="gap-2.5 px-4 pb-3">
        {children}
      </View>
    </ScrollView>
  );
}
