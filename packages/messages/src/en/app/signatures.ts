export const signatures = {
  title: 'Two signatures needed',
  given: '{{count}} of 2',
  signedAt: 'Signed {{when}}',
  canSign: 'Can sign',
  canSignSecond: 'Can give the second',
  nobody: 'Nobody at present',
  showAll: 'Show all {{count}} people',
  sign: 'Sign',
  firstQuestion: 'Give the first signature?',
  firstEffect: {
    final_approve: 'Nothing can be ordered until a second person has signed too.',
    accept_overrun: 'Payments stay held until a second person has accepted the overrun too.',
    release_early: 'The invoices go on waiting for the goods until a second person has released them too.',
    accept_loss: 'Finance goes on chasing the money until a second person has accepted the loss too.',
  },
  secondEffect: '{{name}} has signed, and yours is the second signature. {{effect}}',
  firstGiven: 'Signed. It now waits for a second signature.',
} as const;
