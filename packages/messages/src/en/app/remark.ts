export const remark = {
  add: 'Add comment',
  title: 'Add a comment',
  text: 'Those involved are told. The request stays where it is.',
  hint: 'Ask a question, or answer one',
  send: 'Send comment',
  sent: 'Comment added to the timeline',
  by: '{{name}} commented',
} as const;
