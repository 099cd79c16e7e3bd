export const sourcing = {
  supplierHasNoEmail: '{{name}} has no e-mail address. An administrator can add one',
  advance: '{{percent, number}}% ({{advance, money}})',
  unknownSupplier: 'Choose a supplier from the list',
  supplierInactive: '{{name}} is no longer an active supplier',
  is: {
    received: 'This offer is received',
    shortlisted: 'This offer is shortlisted',
    declined: 'This offer is declined',
  },
  alreadySelected: 'This offer is already selected',
  alreadyDeclined: 'This offer is already declined',
  leadTime: 'Enter whole days, from 0 to 365',
  chooseSupplier: 'Choose a supplier',
  statusValues: 'Use received, shortlisted or declined',
  chooseOffer: 'Choose an offer',
} as const;
