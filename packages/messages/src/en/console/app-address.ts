export const appAddress = {
  qrCode: 'QR code of the app’s address',
  localOnly:
    'This address works only on the server’s own machine. Set PUBLIC_URL and HOST so that phones can reach it.',
  hint: 'People open it on their phones, and sign in with their e-mail address.',
} as const;
