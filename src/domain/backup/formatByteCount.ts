/** Uses decimal units, as phones do. Examples: "12 KB", "3.4 MB", "2 GB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  const megabyteCount = Math.round(byteCount / 1e5) / 10;
  if (megabyteCount < 1000) return `${megabyteCount} MB`;
  return `${Math.round(byteCount / 1e8) / 10} GB`;
}
