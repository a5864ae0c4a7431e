import { expect, test } from 'vitest';

import { changeView, findCurrentPageIndex, isNearViewport, layOutPages } from './page-layout';

const ASPECT_RATIOS = Array(300).fill(0.5);
const createView = (y) => ({
  viewport: { width: 360, height: 600 },
  zoom: 1,
  quarterTurns: 0,
  offset: { x: 0, y },
});

test('a page fits the width, also when rotated', () => {
  expect(layOutPages([0.5], createView(0)).frames).toEqual([{ left: 8, top: 8, width: 344, height: 688 }]);
  expect(layOutPages([0.5], { ...createView(0), quarterTurns: 1 }).frames).toMatchObject([
    { width: 344, height: 172 },
  ]);
});

test('with fitsHeight, a tall page fits the viewport whole', () => {
  expect(layOutPages([0.5], { ...createView(0), fitsHeight: true }).frames).toEqual([
    { left: 34, top: 8, width: 292, height: 584 },
  ]);
});

test('only the pages around the viewport are loaded', () => {
  const view = createView(150 * 696);
  const { frames } = layOutPages(ASPECT_RATIOS, view);
  expect(frames.flatMap((frame, index) => (isNearViewport(frame, view) ? index : []))).toEqual([
    149, 150, 151,
  ]);
  expect(findCurrentPageIndex(ASPECT_RATIOS, view)).toBe(150);
});

test('short pages count from the first at the top to the last at the bottom', () => {
  const aspectRatios = Array(5).fill(2);
  const bottomOffset = layOutPages(aspectRatios, createView(0)).contentSize.height - 600;
  expect([0, bottomOffset].map((y) => findCurrentPageIndex(aspectRatios, createView(y)))).toEqual([0, 4]);
});

test('zooming keeps the focus in place and never scrolls outside the content', () => {
  const focus = { x: 100, y: 200 };
  expect(changeView(ASPECT_RATIOS, createView(1000), { zoom: 2 }, focus).offset).toEqual({ x: 100, y: 2200 });
  expect(changeView(ASPECT_RATIOS, createView(0), { zoom: 0.5 }, focus).offset).toEqual({ x: 0, y: 0 });
});
