export function isOlderVersion(version: string, other: string) {
  const otherParts = other.split('.');
  const differences = version.split('.').map((part, index) => Number(part) - Number(otherParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
