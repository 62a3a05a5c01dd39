import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { affidavitDocument, PAGE } from '@/domain/affidavitDocument';
import { affidavitHtml } from '@/domain/affidavitHtml';
import type { PrintAffidavit } from './printer.types';

export const printAffidavit: PrintAffidavit = async (facts, strokes) => {
  const { width, height, margin } = PAGE;
  const { uri } = await printToFileAsync({
    html: affidavitHtml(affidavitDocument(facts), strokes, { ownMargins: Platform.OS !== 'ios' }),
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Otherwise Android prints at the user's text size.
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
};
