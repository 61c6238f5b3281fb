<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; connect-src 'self' blob: data:; img-src 'self' blob: data:; media-src blob:; font-src 'self'; style-src 'unsafe-inline'; manifest-src 'self'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Cuts a volleyball match into one reel, on your own device." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F0F5F4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#071214" media="(prefers-color-scheme: dark)" />
    <title>VolleyReel</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <style>
      :root {
        --background: #f0f5f4;
        --line: #6a8381;
        --focus: #05665a;
      }
      :root:has(#dark-screen) {
        color-scheme: dark;
        --background: #071214;
        --focus: #6bf0c4;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #071214;
          --focus: #6bf0c4;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--background);
        scrollbar-color: var(--line) transparent;
      }
      body {
        overflow: hidden;
        /* Each of our typefaces has its weight already. See FONT_WEIGHTS in the theme. */
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>VolleyReel needs JavaScript. It runs on this device, and uploads nothing.</noscript>
    <div id="root"></div>
  </body>
</html>
