import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, ScrollView, View } from 'react-native';

import { layout } from '../../ui/theme';
import type { Point } from './page-layout';
import { type PinchSurfaceProps, usePinchTracker } from './pinch';

const SCROLL_EVENT_INTERVAL_MS = 16;

function hasTwoTouches({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent.touches.length === 2;
}

/** Scrolls on both axes and reports pinches. Android's ScrollView has one axis, so two are nested. */
export function PinchSurface({
  label,
  contentSize,
  requestedOffset,
  onResize,
  onScroll,
  onPinch,
  children,
}: PinchSurfaceProps): ReactNode {
  const containerRef = useRef<View>(null);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const offsetRef = useRef(requestedOffset);
  const originRef = useRef({ x: 0, y: 0 });
  const { resetPinch, trackTouches } = usePinchTracker(onPinch);
  const [isPinching, setIsPinching] = useState(false);

  const applyRequestedOffset = useCallback(() => {
    offsetRef.current = requestedOffset;
    verticalRef.current?.scrollTo({ y: requestedOffset.y, animated: false });
    horizontalRef.current?.scrollTo({ x: requestedOffset.x, animated: false });
  }, [requestedOffset]);
  useEffect(applyRequestedOffset, [applyRequestedOffset]);

  function reportScroll(change: Partial<Point>): void {
    if (isPinching) return;
    offsetRef.current = { ...offsetRef.current, ...change };
    onScroll(offsetRef.current);
  }

  function startPinch(): void {
    resetPinch();
    containerRef.current?.measureInWindow((x, y) => (originRef.current = { x, y }));
    setIsPinching(true);
  }

  function reportPinch({ nativeEvent }: GestureResponderEvent): void {
    const touches = nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));
    trackTouches(touches, originRef.current);
  }

  return (
    <View
      ref={containerRef}
      style={layout.fill}
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
      onStartShouldSetResponderCapture={hasTwoTouches}
      onMoveShouldSetResponderCapture={hasTwoTouches}
      onResponderGrant={startPinch}
      onResponderMove={reportPinch}
      onResponderTerminationRequest={() => false}
      onResponderRelease={() => setIsPinching(false)}
      onResponderTerminate={() => setIsPinching(false)}
    >
      <ScrollView
        ref={verticalRef}
        aria-label={label}
        nestedScrollEnabled
        scrollEnabled={!isPinching}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => reportScroll({ y: nativeEvent.contentOffset.y })}
      >
        <ScrollView
          ref={horizontalRef}
          horizontal
          scrollEnabled={!isPinching}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent }) => reportScroll({ x: nativeEvent.contentOffset.x })}
          onContentSizeChange={applyRequestedOffset}
        >
          <View style={contentSize}>{children}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
