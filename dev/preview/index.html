<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Backbearing preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <aside aria-label="Control panel"></aside>
    <script type="module" src="./panelEntry.ts"></script>
  </body>
</html>
