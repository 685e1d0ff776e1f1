import type { ReportFormat } from '@biogas/core';
import type { ReportRow } from '../db/tables';

export const CONTENT_TYPES: Record<ReportFormat, string> = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8' };

// With the rest of the name, this many three-byte letters still fit a file system's 255 bytes.
const NAME_LETTERS = 50;

/** Only letters and digits of the plant's name get in, so nothing in it can end the header or name a folder. */
export function contentDisposition(report: ReportRow, format: ReportFormat): string {
  const nameOf = (plant: string, word: RegExp): string => {
    const words = [...plant].slice(0, NAME_LETTERS).join('').match(word) ?? [];
    return `${[...words, report.type, report.periodStart, 'to', report.periodEnd].join('-')}.${format}`;
  };
  const ascii = nameOf(report.plantName.normalize('NFKD').replace(/\p{M}/gu, ''), /[a-z\d]+/gi);
  const unicode = nameOf(report.plantName.normalize('NFC'), /[\p{L}\p{M}\p{N}]+/gu);
  return `attachment; filename="${ascii}"; filename*=UTF-8''${encodeURIComponent(unicode)}`;
}
