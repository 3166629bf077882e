<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Shiwakefuda 仕訳ふだ</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" lang="en" aria-label="Preview controls"></aside>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
