import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';
import { Platform } from 'react-native';

const PHONE_SOURCE_PATTERN = /(?<!\.test|\.web)\.tsx?$/;
/** Babel makes a worklet of a function with the directive, or of a callback of these libraries. */
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|worklets|gesture-handler)/;
const COMPILED_WORKLET_PATTERN = /_worklet_(\d+)_init_data\w* ?= ?\{\s*code: ?"function (\w+)/g;

function listFileWorklets(filePath: string) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform: Platform.OS,
    supportsReactCompiler: true,
  };
  const { code } = transformFileSync(filePath, { caller });
  return [...code.matchAll(COMPILED_WORKLET_PATTERN)].map(([, hash, name]) => ({
    hash: Number(hash),
    name: `${filePath}: ${name}`,
  }));
}

/** Every worklet that Babel, with React Compiler, makes from the phone's source. */
export function findWorklets() {
  return readdirSync('src', { recursive: true })
    .map((fileName) => path.join('src', fileName))
    .filter((filePath) => PHONE_SOURCE_PATTERN.test(filePath))
    .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readFileSync(filePath, 'utf8')))
    .flatMap(listFileWorklets);
}
