/** Undoes what keyboards and copy-paste do to a text, leaving what its writer saw. */
export function normalize(text: string): string {
  return (
    text
      // NFKC would turn the ordinal signs into the letters "o" and "a".
      .replace(/[ºª]/g, '°')
      .normalize('NFKC')
      .replace(/\p{Default_Ignorable_Code_Point}|\u20e3/gu, '')
      // WhatsApp's marks for bold, italics and code, and quotation marks.
      .replace(/[*_`“”]/g, ' ')
      .replace(/[’‘]/g, "'")
      .replace(/[–—−]/g, '-')
      .replace(/,{2,}/g, ',')
  );
}
