export const review = {
  byRule: '“{{name}}”',
  byOwner: 'the owner of {{name}}',
  waiting_one: 'A review is still open: {{reviews, and}}',
  waiting_other: '{{count}} reviews are still open: {{reviews, and}}',
  reviewer: 'Reviewer',
  chooseReviewers: 'Choose at least one reviewer',
} as const;
