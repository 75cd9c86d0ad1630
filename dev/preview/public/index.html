<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Yolkasa</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/calendar.css" />
    <link rel="stylesheet" href="/panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/mark.svg" alt="Yolkasa" width="72" height="72" />
    </div>
    <script type="module" src="/main.js"></script>
  </body>
</html>
