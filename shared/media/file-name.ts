/** Four bytes each at most, so the name stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 56;

/** A name for a shared file, from any text, that is safe on every system that may receive it. */
export function safeFileName(title: string, extension: string): string {
  const plain = title.replace(/[\p{Cc}\p{Cf}\p{Cs}\s/\\:*?"<>|%#]+/gu, " ").replace(/^[ .]+/, "");
  const stem = [...plain]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/[ .]+$/, "");
  // Windows keeps these names for its devices.
  const reserved = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${stem && !reserved ? stem : `Hushwren ${stem}`.trim()}.${extension}`;
}
