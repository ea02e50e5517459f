// In old syntax, so that any browser can run it. `toWellFormed` arrived with Chrome 111 and
// iOS 16.4, the oldest that the app supports.
if (!String.prototype.toWellFormed) location.replace('/update-browser.html');
