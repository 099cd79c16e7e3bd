export const verifyRevision = {
  missing: 'revision {{revision}} of its order is in the timeline, but its document is missing',
  notInTimeline: 'revision {{revision}} of its order is not in the timeline',
  other: {
    number: 'revision {{revision}} of its order has another request’s number',
    names: 'revision {{revision}} of its order has a name that its supplier or the company never had',
    lines: 'revision {{revision}} of its order has other lines or prices than the timeline says',
    total: 'revision {{revision}} of its order has another total than the timeline says',
    terms: 'revision {{revision}} of its order has other terms than were recorded',
  },
} as const;
