import type { ApiSchemas } from '@/api/apiTypes';

/** A record as it travels: its type, and its fields or, once deleted, its timestamps. */
export type SyncRecord = ApiSchemas['SyncRecord'];
