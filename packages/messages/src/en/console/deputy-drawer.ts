export const deputyDrawer = {
  cannotApprove: '{{name}} can give no final approval unless you lend the authority.',
  approvesUnlimited: '{{name}} can give final approval with no limit.',
  approvesUpTo: '{{name}} can give final approval up to {{limit}}.',
  saved: '{{deputy}} stands in for {{absent}}',
  title: 'New deputy',
  subtitle: 'Also for work that is already waiting',
  submit: 'Save deputy',
  whoIsAway: 'Who is away',
  deputy: 'Deputy',
  firstDay: 'First day',
  lastDay: 'Last day',
  lendAuthority: 'Lend authority',
  lendAuthorityHint:
    'The deputy decides with the absent person’s approver roles and limit. Otherwise they must hold the role, and keep their own limit.',
} as const;
