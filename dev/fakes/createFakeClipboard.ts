import type { Clipboard } from '@/services/device/DeviceServices';

export function createFakeClipboard(): Clipboard {
  let storedText = '';
  return {
    getText: async () => storedText,
    setText: async (text) => {
      storedText = text;
    },
  };
}
