// Browsers slow a hidden tab's timers to one a minute. A worker's keep their pace.
addEventListener('message', ({ data: everyMs }: MessageEvent<number>) => {
  setInterval(() => postMessage(null), everyMs);
});
