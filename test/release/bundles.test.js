import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { bundleForRelease } from '../../dev/bundleForRelease';

const HERMES_FOLDER = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`;

// React Native ships no Hermes compiler for Linux on Arm.
const testWithHermes =
  process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test;

describe.each(['android', 'ios'])('the %s release bundle', system => {
  const bundle = `build/${system}.js`;
  let sources;

  beforeAll(() => {
    bundleForRelease(
      bundle,
      `--platform ${system} --entry-file index.js --sourcemap-output ${bundle}.map`,
    );
    sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(
      path => relative('.', path).replaceAll(sep, '/'),
    );
  });

  const sourcesLike = pattern => sources.filter(path => pattern.test(path));

  test('holds the real services', () => {
    expect(sources).toContain('src/services.ts');
  });

  test('holds nothing from dev/, test/ or react-native-web', () => {
    expect(sourcesLike(/^(dev|test|e2e)\/|react-native-web|react-dom/)).toEqual(
      [],
    );
  });

  testWithHermes('compiles to Hermes bytecode', () => {
    const options = ['-emit-binary', '-O', '-w', '-out', `build/${system}.hbc`];
    const compiler = spawnSync(HERMESC, [...options, bundle], {
      encoding: 'utf8',
    });

    expect(compiler).toMatchObject({ status: 0, stderr: '' });
  });
});
