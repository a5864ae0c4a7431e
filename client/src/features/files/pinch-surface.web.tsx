import {
  type CSSProperties,
  type ReactNode,
  type TouchEvent,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import { type PinchSurfaceProps, usePinchTracker } from './pinch';

const WHEEL_PIXELS_PER_DOUBLING = 200;

// A stable gutter keeps the fitted page width independent of whether the content needs a scrollbar.
const surfaceStyle: CSSProperties = {
  flex: '1 1 0px',
  minHeight: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
  outlineOffset: -2,
  scrollbarGutter: 'stable both-edges',
  touchAction: 'pan-x pan-y',
};

/** Lets the arrow keys and Space scroll `surface`. It shows its outline only when it is later reached with Tab. */
function focusWithoutOutline(surface: HTMLElement): void {
  surface.style.outlineStyle = 'none';
  surface.addEventListener('blur', () => (surface.style.outlineStyle = ''), { once: true });
  surface.focus({ preventScroll: true });
}

/** Scrolls on both axes, and reports a pinch on a touch screen or a trackpad, or Ctrl with the wheel. */
export function PinchSurface({
  label,
  contentSize,
  requestedOffset,
  onResize,
  onScroll,
  onPinch,
  children,
}: PinchSurfaceProps): ReactNode {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const { resetPinch, trackTouches } = usePinchTracker(onPinch);

  const reportSize = useEffectEvent(({ contentRect: { width, height } }: ResizeObserverEntry) => {
    // A screen that another covers has no size, and keeps its layout for when it is shown again.
    if (width > 0) onResize({ width, height });
  });
  const reportWheel = useEffectEvent((event: WheelEvent, origin: DOMRect) => {
    event.preventDefault();
    onPinch(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), {
      x: event.clientX - origin.x,
      y: event.clientY - origin.y,
    });
  });

  useLayoutEffect(() => {
    const surface = surfaceRef.current;
    if (surface === null) return;
    const handleWheel = (event: WheelEvent): void => {
      if (event.ctrlKey) reportWheel(event, surface.getBoundingClientRect());
    };
    const observer = new ResizeObserver((entries) => entries.forEach((entry) => reportSize(entry)));
    observer.observe(surface);
    if (document.activeElement === document.body && matchMedia('(pointer: fine)').matches)
      focusWithoutOutline(surface);
    // React's wheel listener is passive, so it could not prevent the browser's own zoom.
    surface.addEventListener('wheel', handleWheel, { passive: false });
    return () => {
      observer.disconnect();
      surface.removeEventListener('wheel', handleWheel);
    };
  }, []);

  useLayoutEffect(() => {
    surfaceRef.current?.scrollTo(requestedOffset.x, requestedOffset.y);
  }, [requestedOffset]);

  function reportTouches({ touches, currentTarget, type }: TouchEvent): void {
    const points = Array.from(touches, ({ clientX, clientY }) => ({ x: clientX, y: clientY }));
    if (type !== 'touchmove') resetPinch();
    trackTouches(points, currentTarget.getBoundingClientRect());
  }

  return (
    <div
      ref={surfaceRef}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={surfaceStyle}
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
      onTouchStart={reportTouches}
      onTouchMove={reportTouches}
      onTouchEnd={reportTouches}
    >
      <View style={contentSize}>{children}</View>
    </div>
  );
}
