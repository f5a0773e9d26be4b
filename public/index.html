<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF4EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1118" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: light-dark(#faf4ee, #1a1118);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        font:
          15px system-ui,
          sans-serif;
        color: light-dark(#6a5660, #bea9b7);
      }
      #root:has(main) ~ #splash {
        display: none;
      }
      @media (scripting: none) {
        #splash {
          display: none;
        }
      }
      /* The stack gives a covered screen display: none, where a list measures its rows as zero
         and mounts them all. Here it keeps its layout, as it does on a phone. */
      [aria-hidden='true']:has(main) {
        display: flex !important;
        visibility: hidden;
      }
      /* A control that takes keyboard focus scrolls clear of the floating tab bar. */
      :focus-visible:not([role='slider']) {
        scroll-margin-bottom: calc(96px + env(safe-area-inset-bottom));
      }
    </style>
    <script>
      // Applies a theme chosen in Settings to the first paint, which precedes the bundle.
      document.documentElement.style.colorScheme = localStorage.getItem('marchout-theme') ?? '';
    </script>
  </head>
  <body>
    <noscript>Marchout needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
    <div id="splash" role="status">
      <img src="/icons/192.png" width="96" height="96" alt="" />
      Loading Marchout…
    </div>
  </body>
</html>
