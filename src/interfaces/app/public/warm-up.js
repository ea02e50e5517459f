// The first use of a time zone loads the browser's tables, which takes a slow phone some 70 ms.
// A worker shares them with its page, so here another core loads them while the app starts.
new Intl.DateTimeFormat('en-US', {
  timeZone: 'Asia/Ho_Chi_Minh',
  timeZoneName: 'longOffset',
}).format();
close();
