/**
 * Elements' names without their prefixes, such as `Price/PriceAmount`. A path may end in an `@attribute`, and `.` is the
 * element itself. Of several paths, the one that comes first in the file counts. An empty list finds nothing.
 */
type Path = string | string[];

interface Repeated<Table> {
  each: Path;
  fields: Table;
}

/** Says where each text of a record stands in an XML file, and which elements make up each of its lists. */
export type PathTable<Found> = {
  [Name in keyof Found]-?: Found[Name] extends (infer Item)[] ? Repeated<PathTable<Item>> : Path;
};

interface AnyTable {
  [name: string]: Path | Repeated<AnyTable>;
}

/** What to do at one element. A `level` picks one of the records around it, and the outermost is 0. */
export interface PathNode {
  children: Map<string, PathNode>;
  /** The fields that take its text or an attribute. */
  fields: { level: number; name: string; attribute?: string }[];
  /** Set if it starts a new record: the list that this joins, and the record's own lists. */
  starts?: { level: number; list: string; lists: string[] };
}

const newNode = (): PathNode => ({ children: new Map(), fields: [] });

function nodeAt(from: PathNode, path: string): PathNode {
  let node = from;
  for (const name of path.split('/').filter((step) => step && step !== '.')) {
    const child = node.children.get(name) ?? newNode();
    node.children.set(name, child);
    node = child;
  }
  return node;
}

function addRecord(node: PathNode, level: number, list: string, table: AnyTable): PathNode {
  const lists: string[] = [];
  for (const [name, entry] of Object.entries(table)) {
    if (typeof entry === 'string' || Array.isArray(entry)) {
      for (const [path = '', attribute] of [entry].flat().map((each) => each.split('@')))
        nodeAt(node, path).fields.push({ level, name, attribute });
    } else {
      lists.push(name);
      for (const path of [entry.each].flat()) addRecord(nodeAt(node, path), level + 1, name, entry.fields);
    }
  }
  node.starts = { level, list, lists };
  return node;
}

/** Turns a table into a tree that a parser can follow with one look-up for each element. */
export const pathTree = (table: AnyTable) => addRecord(newNode(), 0, 'documents', table);
