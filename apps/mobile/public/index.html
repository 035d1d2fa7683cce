<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0D7377" />
    <meta name="color-scheme" content="light" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <title>Campus Safety</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* What ScreenStack.web.tsx draws. */
      .stacked {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
      }
      /* A covered screen or tab stays out of the keyboard's way, but keeps its size. With none, its
         list would draw every row to fill it. */
      .stacked[aria-hidden='true'],
      #root [aria-hidden='true']:has([role='main']) {
        visibility: hidden;
      }
      /* What ListCell.web.tsx draws. */
      .cell {
        display: flex;
      }
      /* What Icon.web.tsx draws. */
      .glyph {
        flex-shrink: 0;
        font-family: ionicons;
        user-select: none;
      }
      /* What Touchable.web.tsx draws: a shade over any ground, on hover and press. */
      [data-touchable]:not([aria-disabled='true']) {
        cursor: pointer;
        touch-action: manipulation;
      }
      @media (hover: hover) {
        [data-touchable]:not([aria-disabled='true']):hover {
          background-image: linear-gradient(#1118270a 0 0);
        }
      }
      [data-touchable]:not([aria-disabled='true']):active {
        background-image: linear-gradient(#11182724 0 0);
      }
      /* Two rings, so that focus shows on white and on teal, and inside clipped cards. */
      [tabindex]:focus-visible {
        outline: 2px solid #084b4d;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff !important;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Campus Safety needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
