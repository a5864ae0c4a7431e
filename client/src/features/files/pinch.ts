import type { ReactNode } from 'react';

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

/** Returns the distance of two touches and their midpoint relative to `origin`, or null without two touches. */
export function measurePinch(
  [first, second]: Point[],
  origin: Point,
): { distance: number; focus: Point } | null {
  if (first === undefined || second === undefined) return null;
  return {
    distance: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
    focus: { x: (first.x + second.x) / 2 - origin.x, y: (first.y + second.y) / 2 - origin.y },
  };
}
