export const renewal = {
  needed: 'Renew it or let it end',
  dates: {
    ahead: 'It renews on {{renewsOn, day}}, and notice is due by {{noticeDay, day}}',
    noNotice: 'It renews on {{renewsOn, day}}',
    noticePassed: 'It renews on {{renewsOn, day}}, and notice was due by {{noticeDay, day}}',
    renewalPassed: 'Its renewal day was {{renewsOn, day}}',
  },
  remindedFrom: 'Reminders go to {{names, and}} from {{day, day}}',
  waitsFor: 'Waiting for {{names, or}}',
  news: {
    renewed: '{{name}} has asked to renew a contract',
    let_end: '{{name}} is letting a contract end',
    let_end_undone: '{{name}} is no longer letting a contract end',
  },
  notEnding: 'Nobody has chosen to let it end',
  needsRole:
    'Renewing needs the Requester role. An administrator can give you that role, or give the cost centre an owner who has it',
} as const;
