import { createContext, memo, use, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/** What a screen's body calls as it scrolls. */
export const ScrollListenersContext = createContext<Set<() => void> | null>(null);

/** In points. Measuring after every frame would cost more than drawing the rows. */
const SCROLL_STEP = 350;

/** A scroll view takes `scrollProps`, and provides `listeners` to its content. */
export function useScrollListeners() {
  const [listeners] = useState(() => new Set<() => void>());
  const lastOffset = useRef(0);
  function onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (Math.abs(contentOffset.y - lastOffset.current) < SCROLL_STEP) return;
    lastOffset.current = contentOffset.y;
    listeners.forEach((listener) => listener());
  }
  return { listeners, scrollProps: { onScroll, scrollEventThrottle: 50 } };
}

/** How far above and below the window rows are drawn, in windows. */
const AHEAD = 1.25;
/** So few are drawn all at once, which lets a browser search and print them. */
const FEW_ROWS = 15;

const total = (heights: number[]) => heights.reduce((sum, height) => sum + height, 0);

/** The rows that reach into the stretch between `from` and `to`, and the room that the others take. */
function rangeWithin(heights: number[], from: number, to: number) {
  let [first, end, top] = [0, 0, 0];
  for (const height of heights) {
    if (top + height < from) first += 1;
    if (top < to) end += 1;
    top += height;
  }
  return { first, end, above: total(heights.slice(0, first)), below: total(heights.slice(end)) };
}

interface WindowedRowsProps {
  /** Stands in for a row's height until that row has been drawn. */
  usualHeight: number;
  children: ReactElement[];
}

/** Draws only the rows near the screen. A `FlatList` cannot, inside a table that also scrolls sideways. */
export function WindowedRows(props: WindowedRowsProps) {
  return props.children.length > FEW_ROWS ? <ManyRows {...props} /> : props.children;
}

function ManyRows({ usualHeight, children: rows }: WindowedRowsProps) {
  const listeners = use(ScrollListenersContext);
  const { height: windowHeight } = useWindowDimensions();
  const count = rows.length;
  const container = useRef<View>(null);
  const measured = useRef<number[]>([]);
  const [range, setRange] = useState({ first: 0, end: 0, above: 0, below: count * usualHeight });

  const noteHeight = useCallback((index: number, height: number) => {
    if (height > 0) measured.current[index] = height;
  }, []);

  const update = useCallback(() => {
    container.current?.measureInWindow((_left, top, width) => {
      // A screen that lies under another has no size.
      if (!width) return;
      const heights = Array.from({ length: count }, (_, index) => measured.current[index] ?? usualHeight);
      const next = rangeWithin(heights, -top - AHEAD * windowHeight, -top + (1 + AHEAD) * windowHeight);
      // A transition would fall behind a fast swipe on a slow phone, and leave gaps.
      setRange((shown) => (JSON.stringify(shown) === JSON.stringify(next) ? shown : next));
    });
  }, [count, usualHeight, windowHeight]);

  useEffect(() => {
    update();
    listeners?.add(update);
    return () => void listeners?.delete(update);
  }, [listeners, update]);

  return (
    <View ref={container} collapsable={false} className="web:block" onLayout={update}>
      <View style={{ height: range.above }} />
      {rows.slice(range.first, range.end).map((row, offset) => (
        <MeasuredRow key={row.key} row={row} index={range.first + offset} onMeasure={noteHeight} />
      ))}
      <View style={{ height: range.below }} />
    </View>
  );
}

interface MeasuredRowProps {
  row: ReactElement;
  index: number;
  onMeasure: (index: number, height: number) => void;
}

/** Measures its row after each render. In a browser, that is far cheaper than `onLayout`. */
const MeasuredRow = memo(function MeasuredRow({ row, index, onMeasure }: MeasuredRowProps) {
  const view = useRef<View>(null);
  useEffect(() => {
    view.current?.measureInWindow((_left, _top, _width, height) => onMeasure(index, height));
  }, [row, index, onMeasure]);
  // With a layer for each row, a browser need not paint the others again when one is added.
  return (
    <View ref={view} collapsable={false} className="web:block web:will-change-transform web:[contain:content]">
      {row}
    </View>
  );
});
