// Part of the service worker, which alone hears a tap on one of the app's notifications.

async function openRequest(subject) {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return self.clients.openWindow(`requests/${encodeURIComponent(subject.requestId)}`);
  page.postMessage(subject);
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openRequest(event.notification.data));
});
