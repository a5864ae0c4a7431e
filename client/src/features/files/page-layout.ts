export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 5;

const PAGE_GAP = 8;
const MAX_FITTED_WIDTH = 1100;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface PageFrame extends Size {
  left: number;
  top: number;
}

export interface ViewState {
  viewport: Size;
  /** At 1, a page fits the viewport's width. */
  zoom: number;
  /** At zoom 1, a page also fits the viewport's height. */
  fitsHeight?: boolean;
  quarterTurns: number;
  offset: Point;
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Lays the pages out in one centred column of equal width. */
export function layOutPages(
  aspectRatios: readonly number[],
  { viewport, zoom, quarterTurns, fitsHeight }: ViewState,
): { frames: PageFrame[]; contentSize: Size } {
  const gap = PAGE_GAP * zoom;
  const rotatedRatios = aspectRatios.map((ratio) => (quarterTurns % 2 === 0 ? ratio : 1 / ratio));
  const maxWidth = fitsHeight
    ? Math.floor((viewport.height - 2 * PAGE_GAP) * Math.min(...rotatedRatios)) + 2 * PAGE_GAP
    : MAX_FITTED_WIDTH;
  const columnWidth = Math.min(viewport.width, maxWidth) * zoom;
  const contentWidth = Math.max(columnWidth, viewport.width);
  const width = Math.max(columnWidth - 2 * gap, 0);
  const heights = rotatedRatios.map((ratio) => width / ratio);
  const columnHeight = heights.reduce((sum, height) => sum + height + gap, gap);
  const contentHeight = Math.max(columnHeight, viewport.height);
  let top = (contentHeight - columnHeight) / 2 + gap;
  const frames = heights.map((height) => {
    const frame = { left: (contentWidth - width) / 2, top, width, height };
    top += height + gap;
    return frame;
  });
  return { frames, contentSize: { width: contentWidth, height: contentHeight } };
}

/** The reference line moves from the viewport's top to its bottom, so that the first and last page both count. */
export function findCurrentPageIndex(aspectRatios: readonly number[], view: ViewState): number {
  const { frames, contentSize } = layOutPages(aspectRatios, view);
  const scrollRange = contentSize.height - view.viewport.height;
  const referenceY = scrollRange > 0 ? (view.offset.y / scrollRange) * contentSize.height : 0;
  return Math.max(frames.filter(({ top }) => top <= referenceY).length - 1, 0);
}

/** Only pages within one viewport height of the visible area are loaded. */
export function isNearViewport({ top, height }: PageFrame, { viewport, offset }: ViewState): boolean {
  return top < offset.y + 2 * viewport.height && top + height > offset.y - viewport.height;
}

/** Applies `changes`, and scrolls so that the content at `focus`, a point of the viewport, stays there. */
export function changeView(
  aspectRatios: readonly number[],
  view: ViewState,
  changes: Partial<ViewState>,
  focus: Point,
): ViewState {
  const nextView = { ...view, ...changes };
  const previousSize = layOutPages(aspectRatios, view).contentSize;
  const nextSize = layOutPages(aspectRatios, nextView).contentSize;
  function scaleOffset(axis: keyof Point, side: keyof Size): number {
    const offset =
      ((view.offset[axis] + focus[axis]) * nextSize[side]) / (previousSize[side] || 1) - focus[axis];
    return Math.max(Math.min(offset, nextSize[side] - nextView.viewport[side]), 0);
  }
  return { ...nextView, offset: { x: scaleOffset('x', 'width'), y: scaleOffset('y', 'height') } };
}
