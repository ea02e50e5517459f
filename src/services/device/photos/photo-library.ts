import { inject, Injectable } from '@angular/core';
import { uploadPhoto } from '#types/contract/photos';
import { Account } from '../accounts/account';
import { Api } from '../api/api';
import type { CallOptions } from '../api/transport';

const KEPT_PHOTOS = 60;

/** The server's photos. The latest stay in memory, never on disk, and go when access ends. */
@Injectable({ providedIn: 'root' })
export class PhotoLibrary {
  private readonly api = inject(Api);
  private readonly kept = new Map<string, Promise<Blob>>();

  constructor() {
    inject(Account).onAccessEnded(() => this.kept.clear());
  }

  load(url: string): Promise<Blob> {
    const photo = this.kept.get(url) ?? this.api.downloadPath(url);
    this.keep(url, photo);
    photo.catch(() => this.kept.delete(url));
    return photo;
  }

  /** Gives the URL to put on a record. */
  async upload(photo: Blob, options?: CallOptions): Promise<string> {
    const { url } = await this.api.upload(uploadPhoto, photo, {}, options);
    this.keep(url, Promise.resolve(photo));
    return url;
  }

  private keep(url: string, photo: Promise<Blob>): void {
    this.kept.delete(url);
    this.kept.set(url, photo);
    const [oldest] = this.kept.keys();
    if (oldest && this.kept.size > KEPT_PHOTOS) this.kept.delete(oldest);
  }
}
