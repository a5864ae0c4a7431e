import { lightTheme } from '../../ui/theme';

// A document is shown as on paper in dark mode too, like the pages of a PDF.
const { colors } = lightTheme;

export function createDocxStyleSheet(zoom: number): string {
  return `
    html { background: ${colors.surface}; color: ${colors.onSurface}; -webkit-text-size-adjust: 100%; }
    body { zoom: ${zoom}; max-width: 60em; margin: 0 auto; padding: 16px; font: 15px/1.45 system-ui, sans-serif; overflow-wrap: break-word; }
    h1 { font-size: 1.5em; }
    h2 { font-size: 1.25em; }
    h3, h4, h5, h6 { font-size: 1.1em; }
    p { margin: 0.6em 0; white-space: pre-wrap; }
    table { width: 100%; margin: 1em 0; border-collapse: collapse; }
    td, th { padding: 4px 8px; border: 1px solid ${colors.outline}; text-align: start; vertical-align: top; }
    th { background: ${colors.background}; }
    :is(td, th) :is(p, ul, ol) { margin: 0.25em 0; }
    ul, ol { padding-inline-start: 1.5em; }
    img { max-width: 100%; max-height: 36em; }
    mark { padding: 0 4px; background: ${colors.surfaceVariant}; color: ${colors.onSurfaceVariant}; }`;
}
