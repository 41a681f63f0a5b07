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
      <h2>Inbox</h2>
      <ul id="mail"></ul>
    </aside>
    <template id="phone">
      <section>
        <iframe
          allow="camera; microphone; clipboard-read; clipboard-write"></iframe>
        <form></form>
      </section>
    </template>
  </body>
</html>
