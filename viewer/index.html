<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; style-src 'self' file: 'unsafe-inline'; worker-src blob:; img-src blob: data:; font-src data:; base-uri 'none'; form-action 'none'">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
    <title>Handout</title>
    <link rel="stylesheet" href="main.css">
  </head>
  <body>
    <div id="container" tabindex="0"><div id="bounds"><div id="content"></div></div></div>
    <script src="main.js"></script>
  </body>
</html>
