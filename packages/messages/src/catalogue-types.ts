// Reads the codes and the parameters out of a catalogue's type, so that a wrong code or a missing parameter does not compile.

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

type Entries<Tree, Prefix extends string = ''> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? [WithoutPlural<`${Prefix}${Key}`>, Tree[Key], Key extends `${string}_other` ? 'count' : never]
    : Entries<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & string];

type PlaceholdersIn<Text> = Text extends `${string}{{${infer Placeholder}}}${infer Rest}`
  ? Placeholder | PlaceholdersIn<Rest>
  : never;

/** For each code, its placeholders, such as `name` and `total, money`. */
export type Placeholders<Catalogue> = {
  [
    Entry in Entries<Catalogue> as Entry extends [infer Code extends string, ...unknown[]] ? Code : never
  ]: Entry extends [string, infer Text, infer Count extends string] ? PlaceholdersIn<Text> | Count : never;
};

export type CodeOf<Catalogue> = keyof Placeholders<Catalogue> & string;
