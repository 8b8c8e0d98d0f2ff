import { clsx } from 'clsx';
import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

/** Leaves room for the error text under a field. */
const FIELD_MARGIN = 40;

type FocusTarget = FocusEvent['target'] | null;

/** `ThemedInput` stores itself here while it has focus. */
export const FocusedFieldContext = createContext<RefObject<FocusTarget>>({ current: null });

interface FormScrollViewProps {
  paddingBottom: number;
  children: ReactNode;
}

/** Scrolls page content, and keeps the focused field visible when the keyboard shrinks the view. */
export function FormScrollView({ paddingBottom, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const focusedField = useRef<FocusTarget>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  const [isScrolled, setIsScrolled] = useState(false);

  function revealFocusedField(): void {
    const field = focusedField.current;
    if (!field || typeof field === 'number' || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + FIELD_MARGIN - viewportHeight.current;
      if (requiredOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset, animated: false });
      }
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
    revealFocusedField();
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = event.nativeEvent.contentOffset.y;
    setIsScrolled(scrollOffset.current > 0);
  }

  return (
    <>
      {/* Marks the edge that the content passes under. */}
      <View className={clsx('-mt-px h-px bg-border', isScrolled ? 'opacity-100' : 'opacity-0')} />
      <ScrollView
        ref={scrollViewRef}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={handleLayout}
        onContentSizeChange={revealFocusedField}
      >
        <FocusedFieldContext value={focusedField}>
          <View ref={contentRef} className="grow gap-3 px-page pt-1" style={{ paddingBottom }}>
            {children}
          </View>
        </FocusedFieldContext>
      </ScrollView>
    </>
  );
}
