import type { Attachment } from '@/services/api/generated';
import { MissingFileError } from '@/services/api/requestFailure';
import type { MessageReference } from '@/services/cache/Purge';
import type { DeviceServices } from '@/services/device/DeviceServices';
import type { DirectoryPath, LocalFile } from '@/services/device/media/MediaServices';
import { getStorableFileName } from '@/utils/attachments/fileNames';
import { LIMITS } from '@/utils/text/limits';

type StorageArea = DirectoryPath[0];

export interface AttachmentReference extends Pick<Attachment, 'id' | 'fileName'> {
  /** The message with which the local copy is erased. Null for an avatar. */
  message: MessageReference | null;
}

/**
 * One user's files on this device, in one directory per attachment. An unsent file is in
 * `documents`. A file that the server has is in `cache`, under its conversation and its message,
 * because a deleted message no longer names its attachment.
 */
export class AttachmentFiles {
  private isClosed = false;

  constructor(
    private readonly device: Pick<DeviceServices, 'fileSystem' | 'createUuid'>,
    private readonly userId: string,
  ) {}

  findUri(attachment: AttachmentReference): string | undefined {
    return (
      this.findUriIn(this.getDownloadPath(attachment)) ??
      this.findUriIn(this.getPath('documents', attachment.id))
    );
  }

  /** Gives a picked or recorded file an id, and keeps it until `deleteUnsent`. */
  async storeUnsent(file: LocalFile): Promise<Attachment> {
    const { fileName, mime, width, height, durationSec, waveform } = file;
    const id = this.device.createUuid();
    const sizeBytes = await this.importFile(file.uri, this.getPath('documents', id), {
      id,
      fileName,
    });
    return { id, fileName, mime, sizeBytes, width, height, durationSec, waveform };
  }

  async storeDownload(uri: string, attachment: AttachmentReference): Promise<string> {
    const path = this.getDownloadPath(attachment);
    await this.importFile(uri, path, attachment);
    return this.getUri(path, attachment.id);
  }

  /** Turns a file that was just sent into a cached download, so that it is not fetched again. */
  async moveToCache(attachment: AttachmentReference): Promise<void> {
    const uri = this.findUriIn(this.getPath('documents', attachment.id));
    if (uri) {
      await this.storeDownload(uri, attachment);
    }
  }

  readChunk(attachmentId: string, offset: number): ArrayBuffer {
    const uri = this.getUri(this.getPath('documents', attachmentId), attachmentId);
    const chunk = this.device.fileSystem.readChunk(uri, offset, LIMITS.uploadChunkBytes);
    if (chunk.byteLength === 0) {
      throw new MissingFileError(attachmentId);
    }
    return chunk;
  }

  listUnsentIds(): string[] {
    return this.listNames(this.getPath('documents'));
  }

  /** Returns the conversations that have a download. */
  listConversationIds(): string[] {
    return this.listNames(this.getConversationsPath());
  }

  /** Returns the messages of a conversation that have a download. */
  listMessages(conversationId: string): MessageReference[] {
    return this.listNames(this.getConversationsPath(conversationId)).map((id) => ({
      id,
      conversationId,
    }));
  }

  deleteDownloads({ id, conversationId }: MessageReference): void {
    this.device.fileSystem.deleteDirectory(this.getConversationsPath(conversationId, id));
    if (this.listMessages(conversationId).length === 0) {
      this.device.fileSystem.deleteDirectory(this.getConversationsPath(conversationId));
    }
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
    path: DirectoryPath,
    { id, fileName }: Pick<Attachment, 'id' | 'fileName'>,
  ): Promise<number> {
    const { fileSystem } = this.device;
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

  private getUri(path: DirectoryPath, attachmentId: string): string {
    const uri = this.findUriIn(path);
    if (!uri) {
      throw new MissingFileError(attachmentId);
    }
    return uri;
  }

  private findUriIn(path: DirectoryPath): string | undefined {
    return this.device.fileSystem.listDirectory(path)[0]?.uri;
  }

  private listNames(path: DirectoryPath): string[] {
    return this.device.fileSystem.listDirectory(path).map(({ name }) => name);
  }

  private getDownloadPath({ id, message }: AttachmentReference): DirectoryPath {
    return message
      ? this.getConversationsPath(message.conversationId, message.id, id)
      : this.getPath('cache', 'avatars', id);
  }

  private getConversationsPath(...segments: string[]): DirectoryPath {
    return this.getPath('cache', 'conversations', ...segments);
  }

  private getPath(area: StorageArea, ...segments: string[]): DirectoryPath {
    return [area, 'attachments', this.userId, ...segments];
  }
}
