// Shows pushes and opens their screens. Firebase delivers plain Web Push, so its SDK is not needed.
/* global clients, registration, skipWaiting */

const windows = () => clients.matchAll({ type: 'window', includeUncontrolled: true });

async function show({ notification: { title, body, tag }, data: { link } }) {
  for (const client of await windows()) client.postMessage({ push: 'arrived', link });
  // Even with the app in view: Safari ends a subscription whose pushes show nothing.
  await registration.showNotification(title, {
    body,
    tag,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge-96.png',
    data: { link },
  });
}

/** An open app moves by itself, without the reload that would lose its place. */
async function openScreen(link) {
  const [client] = await windows();
  if (!client) return clients.openWindow(link);
  client.postMessage({ push: 'tapped', link });
  return client.focus();
}

addEventListener('install', () => skipWaiting());
addEventListener('push', (event) => event.waitUntil(show(event.data.json())));
addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data.link));
});
