import {
  Timestamp,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type {Instant} from '../../../domain/time';

// Every datetime field is named `at`, or ends in `At`.
const DATETIME_FIELD = /^at$|At$/;

export function toTimestamp(at: Instant): Timestamp {
  return Timestamp.fromMillis(at);
}

/** A record as Firestore holds it: instants become timestamps, and undefined fields go. */
export function toDocument(record: object): DocumentData {
  const fields = Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [
      name,
      DATETIME_FIELD.test(name) && typeof value === 'number'
        ? toTimestamp(value)
        : value,
    ]);
  return Object.fromEntries(fields);
}

/** The record in a document that exists: timestamps become instants, and `id` is the document's. */
export function toRecord<Shape>(snapshot: DocumentSnapshot): Shape {
  const fields = Object.entries(snapshot.data() ?? {}).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return {...Object.fromEntries(fields), id: snapshot.id};
}

export function toRecordOrNull<Shape>(
  snapshot: DocumentSnapshot,
): Shape | null {
  return snapshot.exists ? toRecord<Shape>(snapshot) : null;
}

export async function readAll<Shape>(query: Query): Promise<Shape[]> {
  return (await query.get()).docs.map(toRecord<Shape>);
}
