import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumOnPath() {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
}

export function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the executable.`,
    );
  }
  // Playwright already disables background networking, component updates and sync.
  return { executablePath, args: ['--disable-quic'] };
}
