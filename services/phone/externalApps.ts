/** `system` is whichever Android app handles `geo:` links. Android asks when there are several. */
export const MAP_APPS = ['apple', 'google', 'waze', 'system'] as const;
export type MapApp = (typeof MAP_APPS)[number];

/** Passes data to other apps on the phone. */
export interface ExternalApps {
  listMapApps(): Promise<MapApp[]>;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
