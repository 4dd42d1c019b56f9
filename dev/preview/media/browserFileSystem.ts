import { createFakeFileSystem } from '../../fakes/createFakeFileSystem';

/** The files last until the page is reloaded. */
export const browserFileSystem = createFakeFileSystem((content, mime) =>
  URL.createObjectURL(new Blob([content], { type: mime })),
);

export async function storeBlob(blob: Blob): Promise<string> {
  return browserFileSystem.createTemporaryFile(new Uint8Array(await blob.arrayBuffer()), blob.type);
}
