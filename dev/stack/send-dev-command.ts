import { FUNCTIONS_REGION } from '@tendril/domain/callables';

import type { DevCommand, DevStatus } from '../dev-commands';
import type { Stack } from './stacks';

export function getDevCommandUrl({ projectId, ports }: Stack): string {
  return `http://127.0.0.1:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/runDevCommand`;
}

export async function sendDevCommand(stack: Stack, command: DevCommand): Promise<DevStatus> {
  const response = await fetch(getDevCommandUrl(stack), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: command }),
  });
  if (!response.ok) throw new Error(`Dev command ${command.name} failed: HTTP ${response.status}`);
  const { result } = (await response.json()) as { result: DevStatus };
  return result;
}
