import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '@test/native/autolinking';

import { runExpo } from './run-expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
// With no Metro cache and two cores, the export takes minutes.
const EXPORT_TIMEOUT_MS = 15 * 60_000;
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES = !(process.platform === 'linux' && process.arch === 'arm64');

let output: string;

const read = (file: string) => fs.readFileSync(path.join(output, file));
const readJson = (file: string) => JSON.parse(read(file).toString());

beforeAll(() => {
  output = fs.mkdtempSync(path.join(tmpdir(), 'daresay-export-'));
  runExpo(
    [
      'export',
      ...['-p', 'ios', '-p', 'android'],
      ...['--source-maps', '--output-dir', output],
      ...(HAS_HERMES ? [] : ['--no-bytecode']),
    ],
    ROOT
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => fs.rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundle = (): string =>
    readJson('metadata.json').fileMetadata[platform].bundle;
  const sources = (): string[] => readJson(`${bundle()}.map`).sources;

  (HAS_HERMES ? it : it.skip)('is Hermes bytecode', () => {
    expect(read(bundle()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it("holds the real entry, the routes and its platform's glance", () => {
    expect(sources()).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/src/app/_layout.tsx',
        `/src/services/glance/device-glance.${platform}.ts`,
      ])
    );
  });

  it('holds no stand-in and no test', () => {
    const unwanted = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;
    expect(sources().filter((file) => unwanted.test(file))).toEqual([]);
  });
});
