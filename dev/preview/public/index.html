<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Lanyard preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/shell.css" />
    <script type="module" src="/shell.js"></script>
  </head>
  <body>
    <main id="phones"></main>
    <aside>
      <h1>Lanyard preview</h1>
      <p id="status" role="status">Bundling the app…</p>
      <button id="seed" disabled>Reset to test logins</button>
      <button id="erase" disabled>Start with empty phones</button>
      <h2>See every route</h2>
      <p>
        Open the chat between Sam and Maya, and send a message after each step.
      </p>
      <ol>
        <li><b>LAN:</b> both phones are on one Wi-Fi.</li>
        <li><b>Direct:</b> turn Wi-Fi off, and open the chat again.</li>
        <li><b>Relay:</b> turn Direct off too.</li>
        <li><b>Queued:</b> turn Internet off too.</li>
      </ol>
      <h2>Inbox</h2>
      <ul id="mail"></ul>
    </aside>
    <template id="phone">
      <section>
        <iframe
          allow="camera; microphone; clipboard-read; clipboard-write"></iframe>
        <form>
          <button type="button">
            Show the other phone's code to this camera
          </button>
        </form>
      </section>
    </template>
  </body>
</html>
