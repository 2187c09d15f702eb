<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Weighpoint</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* Unlike `hidden`, this also stops scrollIntoView from moving the app. */
        overflow: clip;
      }
      body {
        user-select: none;
      }
      /* Phones draw no focus ring around text inputs. */
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
      }
      #root:has(> iframe) {
        background: light-dark(#dde0e5, #000);
      }
      iframe {
        width: 390px;
        height: min(844px, 100% - 32px);
        margin: auto;
        border: 0;
        border-radius: 20px;
        box-shadow: 0 0 0 1px #8884;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // On a desktop the app runs in a phone-sized iframe, which also confines
      // its modals and determines its window dimensions.
      if (matchMedia('(min-width: 600px) and (min-height: 500px)').matches) {
        const frame = document.createElement('iframe');
        frame.title = 'Weighpoint';
        frame.src = `/frame${location.search}`;
        document.getElementById('root').append(frame);
      } else {
        const script = document.createElement('script');
        script.src = '%BUNDLE_PATH%';
        document.body.append(script);
      }
    </script>
  </body>
</html>
