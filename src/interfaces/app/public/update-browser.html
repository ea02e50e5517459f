<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <title>Hãy cập nhật trình duyệt</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <style>
      body {
        max-width: 32em;
        margin: 0 auto;
        padding: 2em 1.25em;
        background: #faf7f2;
        color: #1c2826;
        font:
          1em/1.5 Roboto,
          sans-serif;
      }
      a {
        color: #0b6b66;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <main>
      <img src="icon.svg" alt="" width="64" height="64" />
      <h1>Hãy cập nhật để dùng ứng dụng</h1>
      <p>
        <b>Android:</b> mở CH Play, cập nhật
        <a href="https://play.google.com/store/apps/details?id=com.google.android.webview"
          >Android System WebView</a
        >
        và Chrome, rồi mở lại ứng dụng.
      </p>
      <p><b>iPhone:</b> cập nhật lên iOS 16.4 trở lên trong Cài đặt.</p>
      <section lang="en">
        <h2>Update to use this app</h2>
        <p>
          On Android, update Android System WebView and Chrome in the Play Store. On an iPhone,
          update to iOS 16.4 or later. Then open the app again.
        </p>
      </section>
      <p>
        <a href="/">Thử lại · <span lang="en">Try again</span></a>
      </p>
    </main>
  </body>
</html>
