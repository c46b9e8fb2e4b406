<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kilopaw</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e9e9e7, #0b0b0b);
      }
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        min-width: 0;
      }
      /* A wide window shows a phone-sized app, with the dev controls beside it. The transform
         keeps bottom sheets, which are fixed to the body, inside the phone. */
      @media (min-width: 860px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
        }
        body {
          flex: none;
          width: 390px;
          max-height: 844px;
          transform: translateX(-212px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
