export const connection = {
  reconnectToAct: 'Reconnect to act on this request',
  reconnectToSend: 'You are offline. Reconnect to send this.',
  conflict: 'Changed by someone else.',
  reloaded: 'The request has been reloaded. Check it before you go on.',
  offline: 'Offline.',
  lastUpdated: { today: 'Last updated today at {{time}}', earlier: 'Last updated {{day}} at {{time}}' },
  notFound: 'Not found',
  notFoundText: 'This does not exist, or is not yours to see.',
  loadFailed: 'This did not load',
  notCached: 'You are offline',
  notCachedText: 'This is not on your device yet. It will load when you reconnect.',
} as const;
