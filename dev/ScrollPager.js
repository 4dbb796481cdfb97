import { Children, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Stands in for react-native-pager-view, whose import breaks the browser bundle. */
export function ScrollPager({ ref, style, onPageSelected, children }) {
  const scrollRef = useRef(null);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    setPage: (position) => scrollRef.current.scrollTo({ x: position * width }),
  }));

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const position = Math.round(contentOffset.x / width);
    const isSettled = Math.abs(contentOffset.x - position * width) < 1;
    if (isSettled) onPageSelected({ nativeEvent: { position } });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={style}
    >
      {Children.map(children, (child) => (
        <View style={{ width, height }}>{child}</View>
      ))}
    </ScrollView>
  );
}
