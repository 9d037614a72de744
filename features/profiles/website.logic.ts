/** The address to open for a typed website, or null if it is anything but a plain web address. */
export function websiteUrl(typed: string) {
  const match = /^(https?:\/\/)?((?:[^\s/:@?#.\\]+\.)+[^\s/:@?#.\\]{2,}(?::\d+)?(?:[/?#]\S*)?)$/i.exec(
    typed.trim(),
  );
  return match ? `${(match[1] ?? 'https://').toLowerCase()}${match[2]}` : null;
}
