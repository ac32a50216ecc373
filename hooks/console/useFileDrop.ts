import { useEffect, useEffectEvent, useState } from 'react';

function hasFiles({ dataTransfer }: DragEvent): boolean {
  return dataTransfer?.types.includes('Files') ?? false;
}

/**
 * Takes the files that are dropped anywhere in the window, because a browser answers a near miss by
 * leaving the page. Returns true while files are dragged over it.
 */
export function useFileDrop(onDrop: (files: File[]) => void): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const takeFiles = useEffectEvent(onDrop);

  useEffect(() => {
    function handleDragEvent(event: DragEvent): void {
      if (!hasFiles(event)) {
        return;
      }
      event.preventDefault();
      // A `dragleave` has a related target unless the pointer has left the window.
      setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
      if (event.type === 'drop') {
        takeFiles([...(event.dataTransfer?.files ?? [])]);
      }
    }

    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handleDragEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  }, []);

  return isDragging;
}
