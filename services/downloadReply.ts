import { FILE_TYPES } from '@/domain/limits';
import { readReply, unreachable } from './api';

const SERVED_TYPES: string[] = [...FILE_TYPES, 'application/zip', 'text/csv'];

/** The file's type, if the reply is a file of ours. A hotel's login page also comes with status 200. */
export async function servedType(
  status: number,
  contentType: string | null | undefined,
  text: () => Promise<string>,
): Promise<string> {
  const type = contentType?.split(';')[0] ?? '';
  if (status === 200 && SERVED_TYPES.includes(type)) return type;
  readReply(status, await text());
  throw unreachable();
}

export function cannotConnect(): never {
  throw unreachable();
}
