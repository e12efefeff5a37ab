import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const ROOT = join(__dirname, '../..');
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => BROWSER_NAMES.map(name => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!path) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}

/** Runs what `npm run dev` runs, on a free port. */
export function launchPreview() {
  const vite = spawn(
    process.execPath,
    ['node_modules/vite/bin/vite.js', 'dev/preview', '--port=0', '--mode=test'],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        NODE_ENV: 'development',
        NO_COLOR: '1',
        FORCE_COLOR: undefined,
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  return new Promise<{ url: string; stop: () => void }>((resolve, reject) => {
    vite.on('exit', code => reject(new Error(`Vite exited with ${code}`)));
    vite.stdout.on('data', output => {
      const url = /http:\/\/127\.0\.0\.1:\d+\//.exec(String(output))?.[0];
      if (url) {
        resolve({ url, stop: () => vite.kill() });
      }
    });
  });
}
