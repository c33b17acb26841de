import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

/**
 * For a reducer: the new value, made of the stored one's parts wherever they are equal. A refresh
 * that brings nothing new then renders nothing and writes nothing.
 */
export function withSameParts<Value extends object>(
  stored: object | null | undefined,
  fresh: Value,
): Value {
  return stored ? copyWithStructuralSharing(original(stored), fresh) : fresh;
}
