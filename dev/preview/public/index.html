<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Baton</title>
    <link rel="icon" href="data:," />
    <style>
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
      /* A phone shows no scrollbar track and no focus outline. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
        /* react-native-web ignores `cursorColor`, and the text color may be transparent. */
        caret-color: #f97316;
      }

      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows as empty. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
