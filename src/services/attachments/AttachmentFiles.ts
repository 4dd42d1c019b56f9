import type { Attachment } from '@/services/api/generated';
import { MissingFileError } from '@/services/api/requestFailure';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { DirectoryPath, LocalFile } from '@/services/device/media/MediaServices';
import { getStorableFileName } from '@/utils/attachments/fileNames';
import { LIMITS } from '@/utils/text/limits';

type StorageArea = DirectoryPath[0];

/**
 * One user's files on this device, in one directory per attachment. An unsent file is in
 * `documents`; a file that the server has is in `cache`.
 */
export class AttachmentFiles {
  private isClosed = false;

  constructor(
    private readonly device: Pick<DeviceServices, 'fileSystem' | 'createUuid'>,
    private readonly userId: string,
  ) {}

  findUri(attachmentId: string): string | undefined {
    return this.findUriIn('cache', attachmentId) ?? this.findUriIn('documents', attachmentId);
  }

  /** Gives a picked or recorded file an id, and keeps it until `deleteUnsent`. */
  async storeUnsent(file: LocalFile): Promise<Attachment> {
    const { fileName, mime, width, height, durationSec, waveform } = file;
    const id = this.device.createUuid();
    const sizeBytes = await this.importFile(file.uri, 'documents', { id, fileName });
    return { id, fileName, mime, sizeBytes, width, height, durationSec, waveform };
  }

  async storeDownload(
    uri: string,
    attachment: Pick<Attachment, 'id' | 'fileName'>,
  ): Promise<string> {
    await this.importFile(uri, 'cache', attachment);
    return this.getUri(attachment.id);
  }

  /** Turns a file that was just sent into a cached download, so that it is not fetched again. */
  async moveToCache(attachment: Attachment): Promise<void> {
    const uri = this.findUriIn('documents', attachment.id);
    if (uri) {
      await this.importFile(uri, 'cache', attachment);
    }
  }

  readChunk(attachmentId: string, offset: number): ArrayBuffer {
    const uri = this.getUri(attachmentId);
    const chunk = this.device.fileSystem.readChunk(uri, offset, LIMITS.uploadChunkBytes);
    if (chunk.byteLength === 0) {
      throw new MissingFileError(attachmentId);
    }
    return chunk;
  }

  listUnsentIds(): string[] {
    return this.device.fileSystem.listDirectory(this.getPath('documents')).map(({ name }) => name);
  }

  deleteUnsent(attachmentId: string): void {
    this.device.fileSystem.deleteDirectory(this.getPath('documents', attachmentId));
  }

  /** Deletes a picked or recorded file that will not be sent, with its poster. */
  discardTemporary({ uri, poster }: LocalFile): void {
    this.device.fileSystem.discardFile(uri);
    if (poster) {
      this.discardTemporary(poster);
    }
  }

  eraseArea(area: StorageArea): void {
    this.device.fileSystem.deleteDirectory(this.getPath(area));
  }

  /** Fails every import from now on, so that work in flight stores nothing after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async importFile(
    uri: string,
    area: StorageArea,
    { id, fileName }: Pick<Attachment, 'id' | 'fileName'>,
  ): Promise<number> {
    const { fileSystem } = this.device;
    const path = this.getPath(area, id);
    try {
      const sizeBytes = await fileSystem.importFile(uri, path, getStorableFileName(fileName));
      if (this.isClosed) {
        throw new MissingFileError(id);
      }
      return sizeBytes;
    } catch (error) {
      fileSystem.deleteDirectory(path);
      throw error;
    }
  }

  private getUri(attachmentId: string): string {
    const uri = this.findUri(attachmentId);
    if (!uri) {
      throw new MissingFileError(attachmentId);
    }
    return uri;
  }

  private findUriIn(area: StorageArea, attachmentId: string): string | undefined {
    return this.device.fileSystem.listDirectory(this.getPath(area, attachmentId))[0]?.uri;
  }

  private getPath(area: StorageArea, ...segments: string[]): DirectoryPath {
    return [area, 'attachments', this.userId, ...segments];
  }
}
