import { createStore } from 'zustand';

import type { Attachment, BatonApi, UploadRequest } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/DeviceServices';

import type { AttachmentFiles, AttachmentReference } from './AttachmentFiles';

/** Enough for one chunk at 100 kbit/s, at which the usual timeout would never let an upload advance. */
const chunkTimeoutMs = 90_000;

interface Download {
  attachment: AttachmentReference;
  uri: Promise<string>;
  abort: () => void;
}

export interface UploadOptions {
  clientId: string;
  signal?: AbortSignal;
  onChunkStored?: () => void;
}

/** One user's uploads and downloads. */
export class Transfers {
  /** From 0 to 1, by attachment id, for each running download and each started upload. */
  readonly progress = createStore<Record<string, number | undefined>>(() => ({}));

  private readonly downloads = new Map<string, Download>();

  constructor(
    private readonly device: Pick<DeviceServices, 'apiUrl' | 'fileSystem'>,
    private readonly api: BatonApi,
    private readonly files: AttachmentFiles,
  ) {}

  /** Sends an unsent file from the server's offset on, and holds one chunk of it at a time. */
  async uploadFile(
    { durationSec: _durationSec, ...attachment }: Attachment,
    target: Pick<UploadRequest, 'kind' | 'conversationId'>,
    { clientId, signal, onChunkStored }: UploadOptions,
  ): Promise<void> {
    const { id, sizeBytes } = attachment;
    const body = { ...attachment, ...target };
    let upload = (await this.api.startUpload({ query: { clientId }, body, signal })).data;
    while (!upload.isComplete) {
      const offset = upload.uploadedBytes;
      this.setProgress(id, offset / sizeBytes);
      const response = await this.api.uploadChunk({
        path: { attachmentId: id },
        query: { offset },
        // React Native cannot build a Blob from bytes. axios sends an ArrayBuffer unchanged.
        body: this.files.readChunk(id, offset) as unknown as Blob,
        onUploadProgress: ({ loaded }) => this.setProgress(id, (offset + loaded) / sizeBytes),
        timeout: chunkTimeoutMs,
        signal,
      });
      upload = response.data;
      onChunkStored?.();
    }
  }

  /** Returns the URI of the local copy, after downloading it if there is none. */
  async fetchFile(attachment: AttachmentReference): Promise<string> {
    const download = this.downloads.get(attachment.id);
    return download?.uri ?? this.files.findUri(attachment) ?? this.startDownload(attachment);
  }

  /** Returns a short-lived URL that needs no session. */
  async fetchDownloadUrl(attachmentId: string, signal?: AbortSignal): Promise<string> {
    const { data } = await this.api.getDownload({ path: { attachmentId }, signal });
    return this.device.apiUrl + data.path;
  }

  /** `fetchFile` then rejects with a `DownloadCanceledError`. */
  cancelDownload(attachmentId: string): void {
    this.downloads.get(attachmentId)?.abort();
  }

  cancelDownloads(shouldCancel: (attachment: AttachmentReference) => boolean): void {
    for (const { attachment, abort } of this.downloads.values()) {
      if (shouldCancel(attachment)) {
        abort();
      }
    }
  }

  clearProgress(attachmentId: string): void {
    this.progress.setState(({ [attachmentId]: _cleared, ...others }) => others, true);
  }

  private setProgress(attachmentId: string, fraction: number): void {
    this.progress.setState({ [attachmentId]: fraction });
  }

  private startDownload(attachment: AttachmentReference): Promise<string> {
    const controller = new AbortController();
    const uri = this.downloadFile(attachment, controller.signal);
    this.downloads.set(attachment.id, { attachment, uri, abort: () => controller.abort() });
    return uri;
  }

  private async downloadFile(
    attachment: AttachmentReference,
    signal: AbortSignal,
  ): Promise<string> {
    const { id } = attachment;
    this.setProgress(id, 0);
    try {
      const url = await this.fetchDownloadUrl(id, signal);
      const temporaryUri = await this.device.fileSystem.downloadFile(url, {
        signal,
        onProgress: (fraction) => this.setProgress(id, fraction),
      });
      return await this.files.storeDownload(temporaryUri, attachment);
    } catch (error) {
      throw signal.aborted ? new DownloadCanceledError(`download canceled: id=${id}`) : error;
    } finally {
      this.downloads.delete(id);
      this.clearProgress(id);
    }
  }
}

export class DownloadCanceledError extends Error {}
