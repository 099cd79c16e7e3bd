export const personField = {
  chooseNobody: 'Choose nobody',
  searching: 'Searching…',
  nobodyMatches: 'Nobody matches',
} as const;
