<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>Duskdial</title>
    <link rel="icon" type="image/svg+xml" href="./logo.svg?inline" />
    <link rel="stylesheet" href="./styles/index.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
