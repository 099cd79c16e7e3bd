export const approval = {
  noRate: 'There is no exchange rate for {{currency}}. Ask an administrator to enter one',
  commentToReject: 'Add a comment to reject',
  commentToReturn: 'Add a comment to return',
  principalSigned: 'The person you stand in for has already signed',
  outcomeValues: 'Use approved, rejected or returned',
} as const;
