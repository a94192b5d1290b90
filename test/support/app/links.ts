import { act } from '@testing-library/react-native';
import type * as Linking from 'expo-linking';
import { getMockContext } from 'expo-router/testing-library';

import { ROUTES_DIRECTORY } from './render-app';

const addUrlListener = jest.spyOn(
  jest.requireMock<typeof Linking>('expo-linking'),
  'addEventListener',
);

/** Delivers a link to the running app, as the system does. */
export async function openLink(path: string) {
  const listener = addUrlListener.mock.lastCall?.[1];
  if (!listener) throw new Error(`No app is running that could open ${path}`);
  await act(async () => listener({ url: `tendril:/${path}` }));
}

function convertFileNameToPath(fileName: string) {
  const path = fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '');
  return path || '/';
}

function fillParameters(path: string, valuesByName: Record<string, string[]>): string[] {
  const name = /\[(\w+)\]/.exec(path)?.[1];
  if (!name) return [path];
  const values = valuesByName[name];
  if (!values) throw new Error(`No test value is given for the parameter ${name} of ${path}`);
  return values.flatMap((value) => fillParameters(path.replace(`[${name}]`, value), valuesByName));
}

/** The sorted paths of all route files: one for each of the values of a route's parameter. */
export function listRoutePaths(valuesByName: Record<string, string[]>) {
  return getMockContext(ROUTES_DIRECTORY)
    .keys()
    .filter((fileName) => !fileName.endsWith('/_layout.tsx'))
    .flatMap((fileName) => fillParameters(convertFileNameToPath(fileName), valuesByName))
    .sort();
}
