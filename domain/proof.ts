import { searchWords } from './text';

/** Case numbers repeat, so the start of the job's id follows. */
export function packetName({ id, caseNumber }: { id: string; caseNumber: string }): string {
  const plainWords = searchWords(caseNumber.slice(0, 60)).filter((word) => /^\w+$/.test(word));
  return `${['proof', ...plainWords, id.slice(0, 8)].join('-')}.zip`;
}
