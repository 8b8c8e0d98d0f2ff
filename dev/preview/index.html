<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Degchi</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" style="position: fixed; inset: 0; background: Canvas"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
