export const proposal = {
  listed: {
    name: '{{name}} is already listed. Choose it from the list',
    taxNumber: '{{name}} is already listed with this tax number. Choose it from the list',
  },
  tooMany: 'At most {{max}} suppliers can be proposed for one request',
  noLongerWaits: 'This proposal has already been answered or withdrawn',
  sayWhy: 'Tell the buyer why',
  needed: 'Supplier to add',
  proposes: '{{buyer}} proposes {{name}}',
  proposedBy: 'proposed by {{buyers, and}}',
  added: '{{name}} was added',
  listedAs: '{{name}} is listed as {{listed}}',
  declined: '{{name}} was not added',
  finishOffer: 'Your offer is ready to finish',
} as const;
