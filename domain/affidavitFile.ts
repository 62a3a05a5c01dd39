import { nameForType } from './fileType';

export function affidavitFileName({ caseNumber }: { caseNumber: string }): string {
  return nameForType(`Affidavit ${caseNumber}.pdf`, 'application/pdf');
}
