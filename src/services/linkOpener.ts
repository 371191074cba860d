export interface LinkOpener {
  /** Hands a `tel:`, `sms:` or `mailto:` URL to another app. Rejects when no app accepts it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
