<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lanyard</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/icons.ttf');
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* A phone draws no scroll bars or focus rings, and grows a multiline field with its text. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- Metro cannot bundle the WebAssembly build of libsodium, so the page loads it. -->
    <script type="importmap">
      {"imports": {"libsodium": "/libsodium.mjs"}}
    </script>
    <script type="module">
      import libsodium from '/libsodium-wrappers.mjs';
      window.libsodium = libsodium;
    </script>
    <script defer src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
