import type { Settings } from '../domain/settings/settings';

export interface SystemUi {
  hideSplashScreen(): void;
  /** Applies the user's choice to what the system draws, such as the keyboard and pickers. */
  setColorScheme(colorScheme: Settings['colorScheme']): void;
  /** Sets the color behind the root view, which shows during transitions and rotation. */
  setBackgroundColor(color: string): void;
}
