<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A private, offline-first task planner." />
    <meta name="theme-color" />
    <title>Fernday</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <script src="/launch-theme.js"></script>
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#e9ece7, #111512);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Inset, because cards and row groups clip their overflow. */
      :focus-visible {
        outline: 2px solid light-dark(#161b18, #f1f4f1);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 3px Canvas;
        /* Scrolls a focused control clear of the floating Add button. */
        scroll-margin-bottom: 88px;
      }
      /* The caret shows the focus of a text field. */
      :is(input:not([type='date'], [type='time']), textarea, [tabindex='-1']):focus-visible {
        outline: none;
        box-shadow: none;
      }
      /* Multi-line inputs grow with their text, as they do on phones. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Fernday needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
