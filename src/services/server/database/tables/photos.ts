import type { Moment } from '../columns';

export type PhotoOwnerKind = 'application' | 'nurse' | 'session' | 'held_report';

export interface PhotoTables {
  photos: {
    id: string;
    uploaderId: string;
    /** The record that it is attached to, which decides who may see it. */
    ownerKind: PhotoOwnerKind | 'discarded' | null;
    ownerId: string | null;
    /** The visit that an upload is meant for, so that erasure finds it before it is attached. */
    sessionId: string | null;
    createdAt: Moment;
  };
}
