export interface ScreenReader {
  /** Browsers do not tell, so the web answers false. */
  isOn(): Promise<boolean>;
  announce(text: string): void;
}
