<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#13100d" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <title>Versicle</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/follower/main.tsx"></script>
  </body>
</html>
