<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Handout</title>
    <link rel="icon" href="./favicon.svg">
    <link rel="stylesheet" href="./device.css">
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./device.js"></script>
  </body>
</html>
