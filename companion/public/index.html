<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Batente QR</title>
    <link rel="manifest" href="/companion/manifest.json" />
    <link rel="apple-touch-icon" href="/companion/icon-512.png" />
    <style>
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>O Batente QR precisa de JavaScript. Batente QR needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
