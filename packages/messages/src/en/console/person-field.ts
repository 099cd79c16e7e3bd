export const personField = {
  chooseNobody: 'Choose nobody',
  remove: 'Remove {{name}}',
  typeAName: 'Type a name',
  searching: 'Searching…',
  nobodyMatches: 'Nobody matches',
} as const;
