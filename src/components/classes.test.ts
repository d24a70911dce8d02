import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

// A phone draws no focus ring to begin with.
const FOR_BROWSERS = ['outline-none'];

/** Whether a string ends up as classes: in a className, in `tv()`, or in a constant named for them. */
function holdsClasses(node) {
  const { parent } = node;
  if (!parent || parent.condition === node || parent.name === node)
    return false;
  if (
    ts.isBinaryExpression(parent) &&
    /[=!]==/.test(parent.operatorToken.getText())
  )
    return false;
  if (ts.isCallExpression(parent)) return parent.expression.getText() === 'tv';
  const name = parent.name?.getText() ?? '';
  if (name === 'defaultVariants') return false;
  return /className$|_CLASSES$/i.test(name) || holdsClasses(parent);
}

function classesIn(file) {
  const classes = [];
  (function visit(node) {
    const isText = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node);
    if (isText && holdsClasses(node))
      classes.push(...(node.text.match(/\S+/g) ?? []));
    ts.forEachChild(node, visit);
  })(
    ts.createSourceFile(
      file,
      readFileSync(file, 'utf8'),
      ts.ScriptTarget.Latest,
      true
    )
  );
  return classes;
}

function phoneRules() {
  const css = execFileSync(
    'npx',
    ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    }
  );
  return cssToReactNativeRuntime(css).rules;
}

it('every class in the source becomes a style on a phone', () => {
  const rules = phoneRules();
  const used = readdirSync('src', { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx$/.test(file))
    .flatMap((file) =>
      classesIn(`src/${file}`).map((name) => ({ file, name }))
    );

  expect(used.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['roomy:max-h-72', 'bg-bar', 'invisible'])
  );
  expect(
    used.filter(
      ({ name }) =>
        (!rules[name] || rules[name].warnings) && !FOR_BROWSERS.includes(name)
    )
  ).toEqual([]);
});
