import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';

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
    mkdirSync('build', { recursive: true });
    const options = `--platform ${system} --dev false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map`;
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'bundle', ...options.split(' ')],
      { stdio: 'pipe' },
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
