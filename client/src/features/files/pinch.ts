import { type ReactNode, useRef } from 'react';

import type { Point, Size } from './page-layout';

export interface PinchSurfaceProps {
  label: string;
  contentSize: Size;
  /** The surface scrolls here whenever this is a new object. */
  requestedOffset: Point;
  onResize: (viewport: Size) => void;
  onScroll: (offset: Point) => void;
  /** `scale` is relative to the previous call, and `focus` to the viewport. */
  onPinch: (scale: number, focus: Point) => void;
  children: ReactNode;
}

interface PinchTracker {
  /** Call it when a touch starts or ends. */
  resetPinch: () => void;
  /** Reports a pinch if `touches` has two points; `origin` is the viewport's top left corner. */
  trackTouches: (touches: Point[], origin: Point) => void;
}

export function usePinchTracker(onPinch: PinchSurfaceProps['onPinch']): PinchTracker {
  const distanceRef = useRef<number>(undefined);
  const resetPinch = (): void => (distanceRef.current = undefined);
  return {
    resetPinch,
    trackTouches([first, second], origin) {
      if (first === undefined || second === undefined) return resetPinch();
      const distance = Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
      const focus = { x: (first.x + second.x) / 2 - origin.x, y: (first.y + second.y) / 2 - origin.y };
      if (distanceRef.current) onPinch(distance / distanceRef.current, focus);
      distanceRef.current = distance;
    },
  };
}
