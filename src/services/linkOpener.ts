const CONTACT_URL_PATTERN = /^(tel|sms|mailto):/;

/** Throws for a `url` that could open a website. */
export function assertContactUrl(url: string): void {
  if (!CONTACT_URL_PATTERN.test(url)) {
    throw new Error(`url must use the tel, sms or mailto scheme, received "${url}"`);
  }
}

export interface LinkOpener {
  /** Hands a `tel:`, `sms:` or `mailto:` URL to another app. Rejects when no app accepts it. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
