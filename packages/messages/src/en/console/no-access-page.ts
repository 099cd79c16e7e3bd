export const noAccessPage = {
  title: 'Your work is in the app',
  lead: 'You are signed in as {{name}}. This console is for buyers, final approvers, finance and administrators. Your requests, approvals and deliveries are in the app.',
} as const;
