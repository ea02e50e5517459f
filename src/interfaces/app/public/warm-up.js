// A page's first use of a time zone loads the browser's tables, which takes a slow phone some 70 ms.
// Here that happens while the app's code is still on its way, and not before its first screen.
new Intl.DateTimeFormat('en-US', {
  timeZone: 'Asia/Ho_Chi_Minh',
  timeZoneName: 'longOffset',
}).format();
