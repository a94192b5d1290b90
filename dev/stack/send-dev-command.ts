import type { DevCommand, DevStatus } from '../dev-commands';
import { getFunctionUrl, type Stack } from './stacks';

export async function sendDevCommand(stack: Stack, command: DevCommand): Promise<DevStatus> {
  const response = await fetch(getFunctionUrl(stack, 'runDevCommand'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: command }),
  });
  if (!response.ok) throw new Error(`Dev command ${command.name} failed: HTTP ${response.status}`);
  const { result } = (await response.json()) as { result: DevStatus };
  return result;
}
