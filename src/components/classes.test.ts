import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { twMerge } from 'tailwind-merge';
import ts from 'typescript';

import { mergeClasses } from './ui/variants';

// A phone draws no focus ring to begin with.
const FOR_BROWSERS = ['outline-none'];

/** What makes a node into classes: `tv()`, a className, or one of `constants`. */
function holderOf(node, constants = []) {
  const { parent } = node;
  if (!parent || parent.condition === node || parent.name === node) return null;
  if (/[=!]==/.test(parent.operatorToken?.getText())) return null;
  if (ts.isCallExpression(parent))
    return parent.expression.getText() === 'tv' ? 'tv' : null;
  const name = parent.name?.getText();
  if (name === 'defaultVariants') return null;
  return /className$/i.test(name) || constants.includes(name)
    ? name
    : holderOf(parent, constants);
}

const nodesIn = (node) => [node, ...node.getChildren().flatMap(nodesIn)];

function classesIn(file) {
  const text = readFileSync(file, 'utf8');
  const nodes = nodesIn(
    ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true)
  );
  const constants = nodes
    .filter(
      (node) =>
        ts.isIdentifier(node) && /^[A-Z_]+$/.test(node.text) && holderOf(node)
    )
    .map((node) => node.text);
  return nodes
    .filter(
      (node) => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)
    )
    .flatMap((node) => {
      const holder = holderOf(node, constants);
      const names = (holder && node.text.match(/\S+/g)) ?? [];
      return names.map((name) => ({ file, holder, name }));
    });
}

const USED = readdirSync('src', { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx$/.test(file))
  .flatMap((file) => classesIn(`src/${file}`));

const namesOf = (classes) => [...new Set(classes.map(({ name }) => name))];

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

it('finds classes in attributes, templates, constants and variants', () => {
  expect(namesOf(USED)).toEqual(
    expect.arrayContaining([
      'bg-bar',
      'invisible',
      'w-[16.66%]',
      'roomy:max-h-72',
    ])
  );
});

it('every class becomes a style on a phone', () => {
  const rules = phoneRules();
  const dropped = USED.filter(
    ({ name }) => !rules[name] || rules[name].warnings
  );
  expect(dropped.filter(({ name }) => !FOR_BROWSERS.includes(name))).toEqual(
    []
  );
});

it("any class overrides the kit's own, just as by the whole of Tailwind's table", () => {
  expect(mergeClasses('gap-1 bg-quiet px-4 py-3 gap-3 bg-lagoon p-0')).toBe(
    'gap-3 bg-lagoon p-0'
  );
  const pairs = namesOf(USED.filter(({ holder }) => holder === 'tv')).flatMap(
    (own) =>
      namesOf(USED)
        .filter((name) => name !== own)
        .map((override) => `${own} ${override}`)
  );
  expect(pairs.filter((pair) => mergeClasses(pair) !== twMerge(pair))).toEqual(
    []
  );
});
