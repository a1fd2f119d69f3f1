<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <title>Sotto screenshots</title>
    <link rel="icon" href="../../assets/images/logo.svg" />
    <link rel="stylesheet" href="../../web/reactNativeRoot.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
