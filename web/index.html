<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Versicle</title>
  </head>
  <body></body>
</html>
