import path from 'node:path';
import ts from 'typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the production entry and everything that it imports. */
function createAppProgram() {
  const { config } = ts.readConfigFile(
    path.join(ROOT_DIRECTORY, 'tsconfig.json'),
    ts.sys.readFile
  );
  const { options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    ROOT_DIRECTORY
  );
  return ts.createProgram([path.join(ROOT_DIRECTORY, 'index.ts')], options);
}

function listLiteralValues(checker: ts.TypeChecker, node: ts.Expression) {
  const declaredType = checker.getTypeAtLocation(node);
  const type = checker.getBaseConstraintOfType(declaredType) ?? declaredType;
  return (type.isUnion() ? type.types : [type]).flatMap(member =>
    member.isStringLiteral() ? [member.value] : []
  );
}

function expandTemplate(
  checker: ts.TypeChecker,
  template: ts.TemplateExpression
) {
  return template.templateSpans.reduce(
    (prefixes, { expression, literal }) =>
      listLiteralValues(checker, expression).flatMap(value =>
        prefixes.map(prefix => prefix + value + literal.text)
      ),
    [template.head.text]
  );
}

/**
 * Returns the strings in the app's source that start with one of `prefixes`.
 * A template literal yields every string that its substitutions' types allow.
 */
export function collectSourceStrings(prefixes: string[]) {
  const program = createAppProgram();
  const checker = program.getTypeChecker();
  const hasPrefix = (text: string) =>
    prefixes.some(prefix => text.startsWith(prefix));
  const strings: string[] = [];

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node) && hasPrefix(node.text))
      strings.push(node.text);
    if (ts.isTemplateExpression(node) && hasPrefix(node.head.text))
      strings.push(...expandTemplate(checker, node));
    ts.forEachChild(node, visitNode);
  }

  program
    .getSourceFiles()
    .filter(file => !file.isDeclarationFile)
    .forEach(visitNode);
  return new Set(strings);
}
