export const signatures = {
  title: 'Two signatures needed',
  given: '{{count}} of 2',
  signed: { today: 'Signed today at {{time}}', earlier: 'Signed {{day}} at {{time}}' },
  canSign: 'Can sign',
  canSignSecond: 'Can give the second',
  nobody: 'Nobody at present',
  showAll: 'Show all {{count}} people',
  sign: 'Sign',
  firstQuestion: 'Give the first signature?',
  secondEffect: '{{name}} has signed, and yours is the second signature. {{effect}}',
  firstGiven: 'Signed. It now waits for a second signature.',
} as const;
