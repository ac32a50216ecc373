import { useEffect, useRef } from 'react';

interface BlobImageProps {
  /** An image fetched through the API, whose URLs need a token that an `img` cannot send. */
  blob: Blob;
  label: string;
  fit: 'contain' | 'cover';
}

/** Fills its parent. */
export function BlobImage({ blob, label, fit }: BlobImageProps) {
  const imageRef = useRef<HTMLImageElement>(null);

  useEffect(() => {
    const url = URL.createObjectURL(blob);
    imageRef.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [blob]);

  return (
    <img
      ref={imageRef}
      alt={label}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
