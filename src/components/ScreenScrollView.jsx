import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { spacing } from '../theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useScrollProps } from './useScrollProps';

const SCROLLED_OFFSET = 24;
// Leaves room for the error message below a focused input.
const INPUT_CLEARANCE = 48;

/** Screen's scrolling body. It keeps the focused input above the keyboard and the footer. */
export const ScreenScrollView = ({
  onRefresh,
  padded = true,
  contentStyle,
  scrollRef,
  onScrolledChange,
  children,
}) => {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollProps = useScrollProps({
    onRefresh,
    padded,
    contentStyle: [padded && styles.stack, contentStyle],
  });

  useImperativeHandle(scrollRef, () => scrollViewRef.current);

  useEffect(() => {
    if (!isKeyboardVisible) {
      return;
    }
    const scrollView = scrollViewRef.current;
    // The measurement does not call back for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_x, y, _width, height) => {
        const minimumOffset = y + height + INPUT_CLEARANCE - viewportHeight;
        if (minimumOffset > offsetRef.current) {
          scrollView.scrollTo({ y: minimumOffset });
        }
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  const handleScroll = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
    onScrolledChange(offsetRef.current > SCROLLED_OFFSET);
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      onScroll={handleScroll}
      scrollEventThrottle={16}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.cardGap },
});
