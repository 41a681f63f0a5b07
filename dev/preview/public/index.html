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
      <p id="status" role="status">
        Bundling the app. The first time takes a minute or two…
      </p>
      <h2>See every route</h2>
      <p>
        On the left phone, open the chat with Maya, and send a message after
        each step.
      </p>
      <ol>
        <li><b>LAN:</b> both phones are on one Wi-Fi.</li>
        <li><b>Direct:</b> turn Wi-Fi off.</li>
        <li><b>Relay:</b> turn Direct off too.</li>
        <li><b>Queued:</b> turn Internet off too.</li>
      </ol>
      <div id="controls" class="columns"></div>
      <div id="actions" class="columns">
        <button id="seed" disabled>Reset to test logins</button>
        <button id="erase" disabled>Empty both phones</button>
      </div>
      <h2>Emailed codes</h2>
      <ul id="mail"></ul>
    </aside>
    <template id="phone-controls">
      <form>
        <h2></h2>
        <fieldset>
          <legend>Network</legend>
          <label
            ><input type="checkbox" name="internet" checked />Internet</label
          >
          <label><input type="checkbox" name="wifi" checked />Wi-Fi</label>
          <label><input type="checkbox" name="direct" checked />Direct</label>
        </fieldset>
        <fieldset name="permissions" tabindex="-1">
          <legend>Permissions</legend>
          <label
            ><input type="checkbox" name="localNetwork" checked />Local
            network</label
          >
          <label><input type="checkbox" name="camera" checked />Camera</label>
          <label
            ><input
              type="checkbox"
              name="microphone"
              checked />Microphone</label
          >
          <label
            ><input
              type="checkbox"
              name="notifications"
              checked />Notifications</label
          >
        </fieldset>
        <button type="button" name="scan">
          Aim the camera at the other's code
        </button>
      </form>
    </template>
  </body>
</html>
