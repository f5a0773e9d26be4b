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
    </style>
    <script>
      // Applies a theme chosen in Settings to the first paint, which precedes the bundle.
      document.documentElement.style.colorScheme =
        localStorage.getItem('marchout/profile')?.match(/"theme":"(light|dark)"/)?.[1] ?? '';
    </script>
  </head>
  <body>
    <noscript>Marchout needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
