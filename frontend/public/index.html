<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: #0077b6 url('/icon-192.png') center / 144px no-repeat;
      }
      [tabindex]:focus-visible:not(input, textarea, [role='document']),
      button:focus-visible,
      a:focus-visible {
        outline: 2px solid #17232b;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      /* A ring around a dialog's text would look like a field, so the whole dialog gets it. */
      [aria-modal] :has(> [role='document']:focus-visible) {
        outline: 2px solid #fff;
        outline-offset: 2px;
      }
      [role='document'] {
        outline: none;
      }
      /* The drawer and the ripples take no notice of this preference by themselves. */
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>O Batente precisa de JavaScript. Batente needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
