export const deputyMail = {
  endedHeading: '{{deputy}} no longer stands in for {{absent}}',
  heading: '{{deputy}} stands in for {{absent}}',
  ended: 'The arrangement from {{startsOn, day}} to {{endsOn, day}} was ended.',
  withLentAuthority:
    'What waits for {{absent}} also waits for {{deputy}} from {{startsOn, day}} to {{endsOn, day}}, with {{absent}}’s approver roles and limit.',
  withOwnAuthority:
    'What waits for {{absent}} also waits for {{deputy}} from {{startsOn, day}} to {{endsOn, day}}, within their own roles and limit.',
  open: 'Open Countersign',
  changedBy: '{{name}} made this change.',
  changedOnServer: 'An administrator made this change.',
} as const;
