<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <meta
      name="description"
      content="See and hear music theory on guitar and piano."
    />
    <meta name="theme-color" content="#222222" />
    <title>Tonequilt</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
