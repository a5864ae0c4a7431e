import { type ReactNode, useEffect, useRef } from 'react';

import { createIsolatedDocument, type IsolatedHtmlViewProps } from './isolated-html-document';

/** The frame inherits the app's content security policy, which does not restrict a constructed style sheet. */
function applyStyleSheet(frame: HTMLIFrameElement | null, styleSheet: string): void {
  const frameWindow = frame?.contentDocument?.defaultView;
  if (!frameWindow) return;
  const sheet = new frameWindow.CSSStyleSheet();
  sheet.replaceSync(styleSheet);
  frameWindow.document.adoptedStyleSheets = [sheet];
}

/** Keeps the app's keyboard shortcuts working after a click has moved the focus into `frame`. */
function forwardKeyEvents(frame: HTMLIFrameElement): void {
  frame.contentDocument?.addEventListener('keydown', (event) => {
    if (!frame.dispatchEvent(new KeyboardEvent(event.type, event))) event.preventDefault();
  });
}

export function IsolatedHtmlView({ title, html, styleSheet }: IsolatedHtmlViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => applyStyleSheet(frameRef.current, styleSheet), [styleSheet]);
  return (
    <iframe
      ref={frameRef}
      title={title}
      // Lets the app reach into the frame. Without allow-scripts, nothing in the frame can reach out.
      sandbox="allow-same-origin"
      srcDoc={createIsolatedDocument(html)}
      onLoad={({ currentTarget }) => {
        applyStyleSheet(currentTarget, styleSheet);
        forwardKeyEvents(currentTarget);
      }}
      style={{ flex: '1 1 0px', minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
