<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nazuna</title>
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
