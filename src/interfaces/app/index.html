<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <title>Lịch điều dưỡng</title>
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#faf7f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121817" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <script src="browser-check.js" async></script>
  </head>
  <body>
    <app-root><img class="splash" src="icon.svg" alt="" width="72" height="72" /></app-root>
  </body>
</html>
