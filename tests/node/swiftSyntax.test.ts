import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'modules/media-codec/ios';

const PARSER = '.cache/swift-parser';

// Apart from the project's packages: the grammar's install script downloads a generator that nothing here needs.
beforeAll(() => {
  const packages = ['tree-sitter@0.22.4', 'tree-sitter-swift@0.7.1'];
  execFileSync('npm', [
    'install',
    '--silent',
    '--prefer-offline',
    '--ignore-scripts',
    '--prefix',
    PARSER,
    ...packages,
  ]);
});

// In a process of its own, because the parser's native binding does not work inside Jest's sandbox.
const PARSE = `
  const parser = new (require('tree-sitter'))();
  parser.setLanguage(require('tree-sitter-swift'));
  console.log(parser.parse(require('fs').readFileSync(0, 'utf8')).rootNode.hasError);`;
const hasSyntaxError = (input) =>
  execFileSync(process.execPath, ['-e', PARSE], { input, cwd: PARSER, encoding: 'utf8' }).includes(
    'true',
  );

test.each(readdirSync(FOLDER).filter((name) => name.endsWith('.swift')))(
  '%s parses, and not with a brace missing',
  (name) => {
    const source = readFileSync(`${FOLDER}/${name}`, 'utf8');
    expect(hasSyntaxError(source)).toBe(false);
    expect(hasSyntaxError(source.replace('{', ''))).toBe(true);
  },
);
