import dayjs from 'dayjs';
import { APP_NAME } from '../../constants/app';
import { truncateText } from '../records/labels';
import type { FileType } from '../services';

/** Keeps a name of three-byte characters under the 255-byte limit of the file systems. */
const MAX_STEM_LENGTH = 60;

/** Characters that a file system or a URI gives a meaning, control and direction characters. */
const RESERVED_CHARACTERS =
  /[\\/:*?"<>|%#[\]{}^`\u0000-\u001F\u007F\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** "Roof AHU 2027-01-11.pdf" */
export function createFileName(title: string, timestamp: string, fileType: FileType): string {
  const cleanTitle = title
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const stem = truncateText(cleanTitle, MAX_STEM_LENGTH).trim() || APP_NAME;
  return `${stem} ${dayjs(timestamp).format('YYYY-MM-DD')}.${fileType}`;
}
