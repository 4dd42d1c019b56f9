import { countUtf8Bytes } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';

/** `extension` includes its dot, or is empty. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const [, stem = fileName, extension = ''] = /^(.+)(\.[a-z\d]{1,8})$/i.exec(fileName) ?? [];
  return { stem, extension };
}

/** Returns a name that a phone's file system accepts, whose length limit counts bytes. */
export function getStorableFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName.replace(/[/\\]|^\.*$/g, '_'));
  const characters = [...stem];
  while (countUtf8Bytes(characters.join('') + extension) > LIMITS.maxFileNameLength) {
    characters.pop();
  }
  return characters.join('') + extension;
}
