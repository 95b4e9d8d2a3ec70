<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Handout preview</title>
    <link rel="icon" href="./favicon.svg">
    <link rel="stylesheet" href="./index.css">
  </head>
  <body>
    <header>
      <h1>Handout</h1>
      <p>Two simulated phones. <b>Send</b> a file on the first, accept it in <b>Receive</b> on the second, then press <b>Start</b>.</p>
      <button popovertarget="office-servers">Server logins</button>
      <button id="add-device">Add a device</button>
    </header>
    <aside id="office-servers" popover>
      <h2>Office file servers</h2>
      <p>Both run on this computer, and the first phone has them saved. On another phone, choose <b>Server</b>, then <b>Add server</b>.</p>
      <pre>Starting…</pre>
    </aside>
    <main></main>
    <template id="device">
      <section>
        <div class="screen">
          <iframe></iframe>
          <p class="background-note">Handout is in the background.<br>Untick “In background” to return.</p>
        </div>
        <form inert>
          <h2></h2>
          <fieldset>
            <legend>Phone</legend>
            <label><input type="checkbox" name="wifi" checked> Wi-Fi</label>
            <label><input type="checkbox" name="bluetooth" checked> Bluetooth</label>
            <label title="Grants or denies all of Handout’s permissions"><input type="checkbox" name="permissions" checked> Permissions</label>
            <label><input type="checkbox" name="largeText"> Large text</label>
            <label><input type="checkbox" name="tablet"> Tablet size</label>
            <button type="button" name="back" title="The Escape key does the same">Android Back</button>
          </fieldset>
          <fieldset>
            <legend>App</legend>
            <label title="As if you had switched to another app"><input type="checkbox" name="background"> In background</label>
            <button type="button" name="relaunch" title="Quits and starts Handout. Its files stay.">Restart</button>
            <button type="button" name="eraseData" title="Deletes this device’s files and settings">Erase data</button>
          </fieldset>
          <a title="Shows only this device">Full window</a>
        </form>
      </section>
    </template>
    <script type="module" src="./index.js"></script>
  </body>
</html>
