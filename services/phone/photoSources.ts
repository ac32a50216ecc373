import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `takePicture` fails until this has been called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the live picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** The system's photo picker, which needs no permission. */
export interface Gallery {
  /** Returns the URIs of temporary files, or none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** The selection of a picker behind which Android destroyed the app. Returned only once. */
  takePendingImages(): Promise<string[]>;
}
