import type { StoredRecord } from '@tendril/domain/records';
import type { SnapshotMetadata, Unsubscribe } from 'firebase/firestore';

import type { Services } from '../services';
import { readMirror, writeMirror } from './mirror-storage';
import { listenToTarget, type ListenerTarget } from './query-listener';

/** `offline` and `error` mean that there is nothing to show: mirrored records count as `ready`. */
export type QueryStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface QueryState {
  records: StoredRecord[];
  status: QueryStatus;
  /** False while the records come from the mirror and may be out of date. */
  isSynced: boolean;
}

export const INITIAL_QUERY_STATE: QueryState = { records: [], status: 'loading', isSynced: false };

export function getMirrorKey(target: ListenerTarget): string {
  return JSON.stringify(target);
}

/** One Firestore listener and its mirror entry, shared by every component that reads them. */
export class MirroredQuery {
  private state = INITIAL_QUERY_STATE;
  private readonly subscribers = new Set<() => void>();
  private stopListener: Unsubscribe | null = null;
  private hasServerAnswered = false;

  constructor(
    private readonly services: Services,
    private readonly uid: string,
    private readonly target: ListenerTarget,
  ) {
    const records = readMirror(getMirrorKey(target));
    if (records) this.state = { records, status: 'ready', isSynced: false };
  }

  readonly getState = (): QueryState => this.state;

  readonly subscribe = (subscriber: () => void): Unsubscribe => {
    this.subscribers.add(subscriber);
    this.startListener();
    return () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size > 0) return;
      this.stopListener?.();
      this.stopListener = null;
      this.updateState({ isSynced: false });
    };
  };

  /** Starts the listener unless it runs or nobody reads it. Firestore ends one after an error. */
  readonly startListener = (): void => {
    if (this.stopListener || this.subscribers.size === 0) return;
    if (this.state.status !== 'ready') this.updateState({ status: 'loading' });
    this.hasServerAnswered = false;
    this.stopListener = listenToTarget(this.services.firebase.firestore, this.target, {
      onRecords: (records, metadata) => {
        this.receiveRecords(records, metadata);
      },
      onError: () => {
        this.stopListener = null;
        this.updateState(this.state.status === 'ready' ? { isSynced: false } : { status: 'error' });
      },
    });
  };

  restartListener(): void {
    this.stopListener?.();
    this.stopListener = null;
    this.startListener();
  }

  private receiveRecords(records: StoredRecord[], metadata: SnapshotMetadata): void {
    // Before the server has answered, Firestore's memory cache is empty or partial.
    if (metadata.fromCache && !this.hasServerAnswered) {
      const hasConnectionFailed = records.length === 0 && this.state.status === 'loading';
      if (hasConnectionFailed) this.updateState({ status: 'offline' });
      return;
    }
    this.hasServerAnswered = true;
    this.updateState({ records, status: 'ready', isSynced: true });
    if (metadata.fromCache || metadata.hasPendingWrites) return;
    writeMirror(this.uid, getMirrorKey(this.target), records).catch((error: unknown) => {
      this.services.crashReporter.reportError('writeMirror', error);
    });
  }

  private updateState(changes: Partial<QueryState>): void {
    this.state = { ...this.state, ...changes };
    for (const notifySubscriber of this.subscribers) notifySubscriber();
  }
}
