import type { ComponentType } from 'react';

/** Displays a stored PDF or image: inside the app where the system can, or else in another app. */
export interface FileViewer {
  /** Fills its parent with the file at `uri`. */
  InlineView?: ComponentType<{ uri: string }>;
  /** Set in place of `InlineView`. Rejects when no app can display `contentType`. */
  openInOtherApp?: (uri: string, contentType: string) => Promise<void>;
}
