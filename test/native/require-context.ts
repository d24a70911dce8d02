import { readdirSync } from 'node:fs';
import path from 'node:path';

export function requireContext(from: string, folder: string) {
  const root = path.resolve(from, folder);
  const keys = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${file.split(path.sep).join('/')}`);
  const load = (key: string) => jest.requireActual(path.join(root, key));
  return Object.assign(load, { keys: () => keys });
}
