/** A part of one person's record that an export or an import leaves out. */
export interface BackupWarning {
  kind: 'missingPhoto' | 'undecodablePhoto' | 'unknownCircle';
  personName: string;
}
