import { FUNCTIONS_REGION } from '@tendril/domain/callables';

/** A set of local servers. The `demo-` prefix keeps the Firebase CLI away from real projects. */
export interface Stack {
  projectId: string;
  ports: Record<
    | 'app'
    | 'auth'
    | 'firestore'
    | 'firestoreWebsocket'
    | 'functions'
    | 'hub'
    | 'logging'
    | 'eventarc'
    | 'tasks'
    | 'smtp',
    number
  >;
}

export function getFunctionUrl({ projectId, ports }: Stack, functionName: string): string {
  return `http://127.0.0.1:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${functionName}`;
}

function defineStack(projectId: string, portOffset: number): Stack {
  return {
    projectId,
    ports: {
      app: 8081 + portOffset,
      auth: 9099 + portOffset,
      firestore: 8080 + portOffset,
      firestoreWebsocket: 9150 + portOffset,
      functions: 5001 + portOffset,
      hub: 4400 + portOffset,
      logging: 4500 + portOffset,
      eventarc: 9299 + portOffset,
      tasks: 9499 + portOffset,
      smtp: 2525 + portOffset,
    },
  };
}

// The Jest suites use the offset 10,000, in firebase.test.json.
export const DEV_STACK = defineStack('demo-tendril', 0);
export const BENCH_STACK = defineStack('demo-tendril-bench', 15_000);
export const LOAD_STACK = defineStack('demo-tendril-load', 16_000);
export const E2E_STACK = defineStack('demo-tendril-e2e', 20_000);
