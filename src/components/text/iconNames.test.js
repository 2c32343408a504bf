import {readdirSync, readFileSync} from 'node:fs';
import {parseSync, types} from '@babel/core';
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

// A notification's smallIcon is an Android drawable.
const ICON_BINDING = /(^icon|(?<!^|small)Icon|ICONS?)$/;

/** Returns the string literals that an expression can evaluate to, or holds as values of an object. */
function listStrings(node) {
  if (node?.type === 'StringLiteral') {
    return [node.value];
  }
  const childKeys = {
    JSXExpressionContainer: ['expression'],
    ConditionalExpression: ['consequent', 'alternate'],
    LogicalExpression: ['left', 'right'],
    ObjectExpression: ['properties'],
    ObjectProperty: ['value'],
    BlockStatement: ['body'],
    ReturnStatement: ['argument'],
  };
  return (childKeys[node?.type] ?? [])
    .flatMap(key => node[key])
    .flatMap(listStrings);
}

/** Returns the value of a prop, property, variable or function whose name says that it is an icon. */
function findIconValue(node) {
  if (node.type === 'JSXOpeningElement' && node.name.name === 'Icon') {
    return node.attributes.find(({name}) => name?.name === 'name')?.value;
  }
  const [identifier, value] =
    {
      JSXAttribute: [node.name, node.value],
      ObjectProperty: [node.key, node.value],
      AssignmentPattern: [node.left, node.right],
      VariableDeclarator: [node.id, node.init],
      FunctionDeclaration: [node.id, node.body],
    }[node.type] ?? [];
  return ICON_BINDING.test(identifier?.name) ? value : undefined;
}

function listIconNames(source) {
  const names = [];
  types.traverseFast(
    parseSync(source, {configFile: false, parserOpts: {plugins: ['jsx']}}),
    node => {
      names.push(...listStrings(findIconValue(node)));
    },
  );
  return names;
}

test('the scan finds names in props, defaults and tables', () => {
  const source = `
    const KIND_ICONS = {work: 'a'};
    function Row({icon = 'b'}) {
      return <Button icon="c" label="text"><Icon name={isOn ? 'd' : 'e'} /></Button>;
    }`;

  expect(listIconNames(source)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('every icon name in the source is a glyph of the font', () => {
  const unknownNames = readdirSync('src', {recursive: true})
    .filter(path => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .filter(source => /icon/i.test(source))
    .flatMap(listIconNames)
    .filter(name => !(name in GLYPHS));

  expect(unknownNames).toEqual([]);
});
