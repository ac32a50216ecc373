import type { StorageUsage } from '../api/storage';

export const BYTES_PER_GIGABYTE = 1_000_000_000;
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_KILOBYTE = 1000;
const WARNING_SHARE = 0.8;

export function getStorageLevel({ usedBytes, quotaBytes }: StorageUsage) {
  if (usedBytes >= quotaBytes) {
    return 'full';
  }
  return usedBytes >= quotaBytes * WARNING_SHARE ? 'nearlyFull' : 'normal';
}

/** "1.2 MB", "48 kB". */
export function formatFileSize(byteCount: number): string {
  return byteCount >= BYTES_PER_MEGABYTE
    ? formatStorageSize(byteCount)
    : `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} kB`;
}

/** "8.2 GB", "350 MB". */
export function formatStorageSize(byteCount: number): string {
  const [divisor, unit] =
    byteCount >= BYTES_PER_GIGABYTE ? [BYTES_PER_GIGABYTE, 'GB'] : [BYTES_PER_MEGABYTE, 'MB'];
  return `${(byteCount / divisor).toLocaleString(undefined, { maximumFractionDigits: 1 })} ${unit}`;
}
