/** Ends the reading of a file. `readContactFile` turns it into a refusal that shows `message`. */
export class ContactFileError extends Error {}

export const UNSUPPORTED_FILE_MESSAGE =
  'Keeper can’t read this kind of file. Choose a vCard (.vcf), a CSV file or a Monica export.';
