export type Environment = Record<string, string | undefined>;

export function requireVariable(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`The environment variable ${name} is not set`);
  return value;
}
