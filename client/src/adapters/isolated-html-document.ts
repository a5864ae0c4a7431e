export interface IsolatedHtmlViewProps {
  /** The accessible name. */
  title: string;
  /** An untrusted fragment. It can run no script and load nothing but data URL images. */
  html: string;
  styleSheet: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'none'";

export function createIsolatedDocument(html: string, headHtml: string = ''): string {
  return `<!doctype html><html><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${headHtml}</head><body>${html}</body></html>`;
}
