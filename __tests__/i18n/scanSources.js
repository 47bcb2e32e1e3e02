import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const listFiles = (directory, fileNamePattern) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(fileName => fileNamePattern.test(path.basename(fileName)))
    .map(fileName => path.join(ROOT_DIRECTORY, directory, fileName));

const getStringValues = node => {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'ArrayExpression':
      return node.elements.flatMap(getStringValues);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(getStringValues);
    default:
      return [];
  }
};

const getOptionValues = (optionsNode, optionName) =>
  getStringValues(
    optionsNode?.properties?.find(({ key }) => key?.name === optionName)?.value,
  );

// A template counts as a key when it starts with a static segment, as `domains.${domain}` does.
const KEY_TEMPLATE_START = /^(\w+:)?\w+\.[\w.]*$/;

const buildKeyPattern = ({ quasis }) => {
  const parts = quasis.map(({ value }) => value.raw.replace(/\W/g, '\\$&'));
  return new RegExp(`^${parts.join('.+')}$`);
};

const scanFile = filePath => {
  const scan = {
    fileName: path.relative(ROOT_DIRECTORY, filePath),
    strings: [],
    keyPatterns: [],
    translatedKeys: [],
    namespaces: [],
    keyPrefixes: [''],
  };

  traverse(parseSync(readFileSync(filePath, 'utf8'), { filename: filePath }), {
    StringLiteral: ({ node }) => {
      scan.strings.push(node.value);
    },
    TemplateLiteral: ({ node }) => {
      if (KEY_TEMPLATE_START.test(node.quasis[0].value.raw)) {
        scan.keyPatterns.push(buildKeyPattern(node));
      }
    },
    CallExpression: ({ node }) => {
      const [subject, options] = node.arguments;
      if (node.callee.name === 'useTranslation') {
        scan.namespaces.push(
          ...(subject ? getStringValues(subject) : ['common']),
        );
        scan.keyPrefixes.push(
          ...getOptionValues(options, 'keyPrefix').map(prefix => `${prefix}.`),
        );
      } else if ((node.callee.property ?? node.callee).name === 't') {
        scan.translatedKeys.push(...getStringValues(subject));
        scan.namespaces.push(...getOptionValues(options, 'ns'));
      }
    },
  });
  return scan;
};

/** For each source file: its strings, its key templates and the keys that it passes to t(). */
export const scanSources = () => listFiles('src', /\.jsx?$/).map(scanFile);
