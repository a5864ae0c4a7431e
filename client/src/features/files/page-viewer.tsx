import type { StoredFile } from '@lesson-tracker/domain/schemas/files';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { PageImage } from './page-image';
import {
  changeView,
  clampZoom,
  findCurrentPageIndex,
  isNearViewport,
  layOutPages,
  type Point,
  type ViewState,
} from './page-layout';
import { PinchSurface } from './pinch-surface';
import { ViewerToolbar } from './viewer-toolbar';

const TOP_LEFT: Point = { x: 0, y: 0 };

export interface ViewerPage {
  file: StoredFile;
  url: string;
  aspectRatio: number;
}

interface PageViewerProps {
  pages: ViewerPage[];
  label?: string;
  renewUrls: () => Promise<unknown>;
}

export function PageViewer({ pages, label, renewUrls }: PageViewerProps): ReactNode {
  // The window stands in for the viewport until it is measured, so that the first pages load at once.
  const initialView: ViewState = {
    viewport: useWindowDimensions(),
    zoom: 1,
    fitsHeight: label !== undefined,
    quarterTurns: 0,
    offset: TOP_LEFT,
  };
  const [{ view, requestedOffset }, setState] = useState({ view: initialView, requestedOffset: TOP_LEFT });
  const aspectRatios = pages.map(({ aspectRatio }) => aspectRatio);
  const { frames, contentSize } = layOutPages(aspectRatios, view);
  const currentIndex = findCurrentPageIndex(aspectRatios, view);
  const currentPage = pages[currentIndex];

  function updateView(getChanges: (view: ViewState) => Partial<ViewState>, focus: Point = TOP_LEFT): void {
    setState((state) => {
      const nextView = changeView(aspectRatios, state.view, getChanges(state.view), focus);
      return { view: nextView, requestedOffset: nextView.offset };
    });
  }

  return (
    <>
      {currentPage && (
        <ViewerToolbar
          label={label ?? `Page ${currentIndex + 1} of ${pages.length}`}
          file={currentPage.file}
          zoom={view.zoom}
          onZoom={(zoom) => updateView(() => ({ zoom }))}
          onRotate={() => updateView(({ quarterTurns }) => ({ quarterTurns: (quarterTurns + 1) % 4 }))}
        />
      )}
      <PinchSurface
        label="Pages"
        contentSize={contentSize}
        requestedOffset={requestedOffset}
        onResize={(viewport) => updateView(() => ({ viewport }))}
        onScroll={(offset) => setState((state) => ({ ...state, view: { ...state.view, offset } }))}
        onPinch={(scale, focus) => updateView(({ zoom }) => ({ zoom: clampZoom(zoom * scale) }), focus)}
      >
        {pages.map(({ url }, index) => {
          const frame = frames[index];
          if (frame === undefined || !isNearViewport(frame, view)) return null;
          return (
            <PageImage
              key={index}
              {...frame}
              url={url}
              label={label ?? `Page ${index + 1}`}
              quarterTurns={view.quarterTurns}
              renewUrls={renewUrls}
            />
          );
        })}
      </PinchSurface>
    </>
  );
}
