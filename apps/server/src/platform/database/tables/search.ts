/** A folded text, with the `seq` of the request that is found by it. */
export interface SearchText {
  seq: number;
  text: string;
}

export interface SearchTables {
  requestSearchTexts: SearchText;
}
