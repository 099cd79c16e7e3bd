export const request = {
  tooManyLines: 'A request can have at most {{max}} lines',
  describeItem: 'Describe the item',
  enterTitle: 'Enter a title',
  titleTooShort: 'Use at least 3 characters',
  enterCostCentre: 'Enter a cost centre',
  noLines: 'Add at least one line',
  totalTooLarge: 'The total is too large',
  writeComment: 'Write a comment',
  tooManyComments: 'A request can have at most {{max}} comments',
  wasRejected: 'This request was rejected',
  wasCancelled: 'This request was cancelled',
} as const;
