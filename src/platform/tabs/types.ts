/** Keeps browser tabs that share one library out of each other's way. A phone has one "tab". */
export interface Tabs {
  /** Runs `work` while nobody else, here or in another tab, runs work under that name. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Claims a name until the function returned is called or the tab dies. Null if it is taken. */
  claim(name: string): Promise<(() => void) | null>;
  announceChange(): void;
  onChange(listener: () => void): void;
}
