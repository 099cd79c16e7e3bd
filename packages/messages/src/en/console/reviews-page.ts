export const reviewsPage = {
  title: 'Reviews',
  subtitle: 'Who else must agree before final approval',
  tab: { 'review-rules': 'Rules', categories: 'Categories' },
  addRule: 'Add rule',
  rule: 'Rule',
  reviewers: 'Reviewers',
  deactivated_one: '{{names, and}} is deactivated',
  deactivated_other: '{{names, and}} are deactivated',
  emptyTitle: 'No review rules yet',
  emptyHint:
    'Add a rule to have IT asked about software, or a director about large purchases. Buyers carry on meanwhile, and only final approval waits.',
  ownersNote:
    'A cost centre can also have an owner, who reviews every purchase that is charged to it. Owners are named under {{link}}.',
  sentence: {
    everything: {
      anywhere: {
        always_one: 'Every purchase: also {{name}}',
        always_other: 'Every purchase: also one of {{name}}',
        above_one: 'Every purchase above {{amount}}: also {{name}}',
        above_other: 'Every purchase above {{amount}}: also one of {{name}}',
      },
      inCostCentre: {
        always_one: 'Every purchase for {{costCentre}}: also {{name}}',
        always_other: 'Every purchase for {{costCentre}}: also one of {{name}}',
        above_one: 'Every purchase for {{costCentre}} above {{amount}}: also {{name}}',
        above_other: 'Every purchase for {{costCentre}} above {{amount}}: also one of {{name}}',
      },
    },
    category: {
      anywhere: {
        always_one: '{{category}}: also {{name}}',
        always_other: '{{category}}: also one of {{name}}',
        above_one: '{{category}} above {{amount}}: also {{name}}',
        above_other: '{{category}} above {{amount}}: also one of {{name}}',
      },
      inCostCentre: {
        always_one: '{{category}} for {{costCentre}}: also {{name}}',
        always_other: '{{category}} for {{costCentre}}: also one of {{name}}',
        above_one: '{{category}} for {{costCentre}} above {{amount}}: also {{name}}',
        above_other: '{{category}} for {{costCentre}} above {{amount}}: also one of {{name}}',
      },
    },
  },
} as const;
