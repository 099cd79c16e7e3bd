export const receiving = {
  unknownLine: 'Name each of the request’s own lines at most once',
  nothingArrived: 'Enter what arrived',
  sayWhyMore: 'Say why more arrived than was ordered',
  sayWhyShort: 'Say why the rest will not come',
  alreadyComplete: 'The delivery is complete. To correct it, void the wrong entry first',
  chooseStatus: 'Choose partial or complete',
  listQuantities: 'List the received quantities',
} as const;
