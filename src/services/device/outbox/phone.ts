import type { ApiClient } from '../api/api-client';

export interface KeyValueStore {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

export interface FileStore {
  read(name: string): Promise<Blob | null>;
  write(name: string, file: Blob): Promise<void>;
  remove(name: string): Promise<void>;
  /** Leaves out the files of the last hour, whose entries another tab may be about to save. */
  oldNames(): Promise<string[]>;
}

/** All that syncing needs of a device. With no Angular in it, the same code runs in Node. */
export interface Phone {
  api: ApiClient;
  storage: KeyValueStore;
  files: FileStore;
  now(): number;
  /** Its clock has fallen back, and `now` is a guess until the server answers. */
  clockWrong(): boolean;
  /** Runs the task while no other tab runs one of this name. */
  exclusively(name: string, task: () => Promise<void>): Promise<void>;
}

/** The nurse whose work it is. Her token goes with each request, whoever has signed in by then. */
export interface Author {
  id: string;
  token: string;
}
