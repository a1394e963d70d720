import {
  createContext,
  type ElementType,
  type Ref,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Room for a field's label above, or for the button under an error. */
const MARGIN = { top: 16, bottom: 80 };

const ScrollTo = createContext<(target: View) => void>(() => {});

const edgesOf = (view: HostInstance) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_, top, __, height) => resolve({ top, bottom: top + height })),
  );

/** A scrolling view that a `Reveal` inside it can move. `as` is the kind of scroll view to use. */
export function RevealingScroll<More extends object>({
  as: Scroll = ScrollView,
  ref,
  onScroll,
  ...rest
}: ScrollViewProps & More & { as?: ElementType; ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const measuring = useRef(false);
  const still = useReducedMotion();
  useImperativeHandle(ref, () => scroll.current!, []);

  const scrollTo = useCallback(
    async (target: View) => {
      const frame = scroll.current?.getNativeScrollRef();
      // Of several errors that appear together, the first is shown.
      if (!frame || measuring.current) return;
      measuring.current = true;
      requestAnimationFrame(() => (measuring.current = false));

      const [seen, wanted] = await Promise.all([edgesOf(frame), edgesOf(target)]);
      const keyboard = (Keyboard.isVisible() && Keyboard.metrics()?.screenY) || Infinity;
      const down = Math.max(0, wanted.bottom + MARGIN.bottom - Math.min(seen.bottom, keyboard));
      const by = Math.min(down, wanted.top - MARGIN.top - seen.top);
      if (by) scroll.current?.scrollTo({ y: offset.current + by, animated: !still });
    },
    [still],
  );

  return (
    <ScrollTo value={scrollTo}>
      <Scroll
        scrollEventThrottle={16}
        {...rest}
        ref={scroll}
        onScroll={(event: NativeSyntheticEvent<NativeScrollEvent>) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </ScrollTo>
  );
}

/** Comes into view whenever `when` takes a new value that is not empty. */
export function Reveal({ when, ...rest }: ViewProps & { when: unknown }) {
  const view = useRef<View>(null);
  const scrollTo = use(ScrollTo);

  useEffect(() => {
    if (!when) return;
    const onceLaidOut = requestAnimationFrame(() => view.current && scrollTo(view.current));
    return () => cancelAnimationFrame(onceLaidOut);
  }, [when, scrollTo]);

  return <View ref={view} collapsable={false} {...rest} />;
}
