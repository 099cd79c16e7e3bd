export const comment = {
  add: 'Add comment',
  title: 'Add a comment',
  text: 'Those involved are told. The request stays where it is.',
  hint: 'Ask a question, or answer one',
  send: 'Send comment',
  sent: 'Comment added to the timeline',
  required: 'Comment (required)',
  optional: 'Comment (optional)',
  permanent: 'Goes on the timeline and cannot be edited.',
  sayWhy: 'Say why, so {{name}} knows what to do next',
} as const;
