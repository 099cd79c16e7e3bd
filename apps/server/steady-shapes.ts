import ts from 'typescript';

/**
 * When an object literal starts with a spread and then adds to it, V8 makes a new hidden class each time that it runs,
 * which takes ten times as long and slows all code that reads the object. Spreading `null` first means the same, and
 * avoids that.
 * Measured on Node 20: without it, a detail takes about 25% more processor time and a submission about 15% more.
 */
export function withSteadyShapes(code: string): string {
  const cuts = [0];
  // Minified libraries nest too deeply for recursion.
  const waiting: ts.Node[] = [ts.createSourceFile('bundle.js', code, ts.ScriptTarget.Latest)];
  for (let node = waiting.pop(); node; node = waiting.pop()) {
    const [first, second] = ts.isObjectLiteralExpression(node) ? node.properties : [];
    if (first && second && ts.isSpreadAssignment(first)) cuts.push(first.pos);
    ts.forEachChild(node, (child) => void waiting.push(child));
  }
  cuts.sort((a, b) => a - b);
  return cuts.map((start, index) => code.slice(start, cuts[index + 1])).join(' ...null,');
}
