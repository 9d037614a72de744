/** Cuts between code points, so that no emoji is halved. */
export function shortened(text: string, maxLength: number) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
