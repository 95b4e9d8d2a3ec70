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
      <p>Import a file and <b>Send</b> it on one device, then open <b>Receive</b> on the other.</p>
      <button id="add-device">Add a device</button>
    </header>
    <main></main>
    <template id="device">
      <section>
        <iframe></iframe>
        <form>
          <h2></h2>
          <label><input type="checkbox" name="wifi" checked> Wi-Fi</label>
          <label><input type="checkbox" name="bluetooth" checked> Bluetooth</label>
          <label><input type="checkbox" name="permissions" checked> Permissions</label>
          <label><input type="checkbox" name="background"> Background</label>
          <label><input type="checkbox" name="tablet"> Tablet</label>
          <button type="button" name="back">Android Back</button>
          <button type="button" name="relaunch">Relaunch</button>
          <button type="button" name="reinstall">Reinstall</button>
          <a>Open alone</a>
        </form>
      </section>
    </template>
    <script type="module" src="./index.js"></script>
  </body>
</html>
