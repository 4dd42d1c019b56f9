/** Compares by code unit, which orders ids and API timestamps as the server does. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export interface CreationPosition {
  id: string;
  createdAt: string;
}

export function compareByCreation(first: CreationPosition, second: CreationPosition): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

export function getLaterTimestamp(first: string, second: string): string {
  return first > second ? first : second;
}

/** Returns `incoming` unless `current` is a later version of the same entity. */
export function selectNewerVersion<Entity extends { updatedAt: string }>(
  current: Entity | undefined,
  incoming: Entity,
): Entity {
  return current && current.updatedAt > incoming.updatedAt ? current : incoming;
}
