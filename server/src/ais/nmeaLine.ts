import type { RejectionReason } from './parseResult';

/** A logger's prefix, any `\tag blocks\`, the sentence, its checksum and a logger's suffix. */
const LINE = /^([^\\!${]*)((?:\\[^\\]*\\){0,9})(?:[!$]([^*]+)\*([\dA-F]{2})(.*))?$/i;

export interface NmeaLine {
  /** The fields of all tag blocks, each preceded by a comma. */
  tags: string;
  /** Between the start character and the checksum. Empty for a line with only tag blocks. */
  sentence: string;
  loggerText: string;
}

export function calculateChecksum(text: string): string {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) checksum ^= text.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

function hasWrongChecksum(text: string, checksum: string | undefined): boolean {
  return checksum !== undefined && calculateChecksum(text) !== checksum.toUpperCase();
}

export function splitNmeaLine(line: string): NmeaLine | RejectionReason {
  const [, prefix, tagBlocks = '', sentence = '', checksum, suffix = ''] = LINE.exec(line) ?? [];
  if (!tagBlocks && !sentence) return 'unreadable';
  if (hasWrongChecksum(sentence, checksum)) return 'bad_checksum';

  let tags = '';
  for (const block of tagBlocks.slice(1, -1).split('\\\\')) {
    const [fields = '', blockChecksum] = block.split('*');
    if (hasWrongChecksum(fields, blockChecksum)) return 'bad_checksum';
    tags += `,${fields}`;
  }
  return { tags, sentence, loggerText: `${prefix} ${suffix}` };
}
