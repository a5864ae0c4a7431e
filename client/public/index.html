<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Every class planned, equipped and taught." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0b2b2a" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#004744" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        z-index: -1;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 24px;
        background: #004744;
        color: white;
        accent-color: #7ad5ce;
        font-family: system-ui, sans-serif;
      }
      body:has(#app-frame) #splash {
        display: none;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #0b2b2a;
        }
      }
    </style>
  </head>
  <body>
    <div id="splash">
      <img src="/logo.svg" alt="" width="96" height="96" />
      <progress aria-label="Starting"></progress>
      <noscript>Turn on JavaScript to use Lesson Tracker.</noscript>
    </div>
    <div id="root"></div>
  </body>
</html>
