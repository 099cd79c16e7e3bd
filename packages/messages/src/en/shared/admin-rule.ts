export const adminRule = {
  onlyAdministrators: 'Only administrators can do this',
  auditorsOnlyRead: 'As an auditor you can read this, but not change it',
  onlyAnAuditor: '{{name}} is only an auditor, and so cannot decide anything',
  loosened: {
    secondSignatureOff: 'Second signature: now never; was above {{was, money}}.',
    secondSignatureRaised: 'Second signature: now above {{now, money}}; was above {{was, money}}.',
    tolerance: 'Invoice tolerance: now {{now, decimal}}%; was {{was, decimal}}%.',
    ruleNarrowed: 'Review rule “{{name}}”: it now catches fewer purchases.',
    ruleRemoved: 'Review rule “{{name}}”: it was removed.',
    joinedRule: 'Review rule “{{name}}”: {{actor}} made themselves a reviewer.',
    ownerRemoved: 'Cost centre {{code}}: it has no owner now; {{was}} was its owner.',
    tookOwnership: 'Cost centre {{code}}: {{actor}} made themselves its owner in place of {{was}}.',
    becameDeputy: 'Reviews by {{name}}: {{actor}} made themselves the deputy who gives them.',
    firstRate: 'Exchange rate for {{currency}}: now 1 {{own}} = {{now, decimal}} {{currency}}; there was none.',
    rate: 'Exchange rate for {{currency}}: now 1 {{own}} = {{now, decimal}} {{currency}}; was {{was, decimal}}.',
    rateInSmallMoves:
      'Exchange rate for {{currency}}: now 1 {{own}} = {{now, decimal}} {{currency}}; was {{was, decimal}}, and {{earlier, decimal}} within the last {{days}} days.',
    oversight:
      '{{name}} can now change the invoice tolerance, the second signature and exchange rates without asking {{other}}.',
  },
  askToEndSecondSignature: {
    approver: 'You are a final approver, so ask {{names, or}} to switch the second signature off',
    finance: 'You are in finance, so ask {{names, or}} to switch the second signature off',
    deputy: 'A final approver’s authority is lent to you, so ask {{names, or}} to switch the second signature off',
  },
  askToRaiseSecondSignature: {
    approver: 'You are a final approver, so ask {{names, or}} to raise the amount that needs a second signature',
    finance: 'You are in finance, so ask {{names, or}} to raise the amount that needs a second signature',
    deputy:
      'A final approver’s authority is lent to you, so ask {{names, or}} to raise the amount that needs a second signature',
  },
  askToRaiseTolerance: {
    approver: 'You are a final approver, so ask {{names, or}} to raise the invoice tolerance',
    finance: 'You are in finance, so ask {{names, or}} to raise the invoice tolerance',
    deputy: 'A final approver’s authority is lent to you, so ask {{names, or}} to raise the invoice tolerance',
  },
  askToLoosenRule: {
    approver: 'You are a final approver, so ask {{names, or}} to remove this rule or make it catch less',
    finance: 'You are in finance, so ask {{names, or}} to remove this rule or make it catch less',
    deputy:
      'A final approver’s authority is lent to you, so ask {{names, or}} to remove this rule or make it catch less',
  },
  askToChangeReviewers: {
    approver: 'You are a final approver, so ask {{names, or}} to change who reviews these purchases',
    finance: 'You are in finance, so ask {{names, or}} to change who reviews these purchases',
    deputy: 'A final approver’s authority is lent to you, so ask {{names, or}} to change who reviews these purchases',
  },
  askToEnterRate: {
    approver: 'You are a final approver, so ask {{names, or}} to enter the first rate for {{currency}}',
    finance: 'You are in finance, so ask {{names, or}} to enter the first rate for {{currency}}',
    deputy:
      'A final approver’s authority is lent to you, so ask {{names, or}} to enter the first rate for {{currency}}',
  },
  askToMoveRate: {
    approver:
      'You are a final approver, so ask {{names, or}} to move {{currency}} by more than {{percent}}% within {{days}} days (from {{from, decimal}})',
    finance:
      'You are in finance, so ask {{names, or}} to move {{currency}} by more than {{percent}}% within {{days}} days (from {{from, decimal}})',
    deputy:
      'A final approver’s authority is lent to you, so ask {{names, or}} to move {{currency}} by more than {{percent}}% within {{days}} days (from {{from, decimal}})',
  },
} as const;
