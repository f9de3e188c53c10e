import type { WidgetSnapshot } from '@/types/widgets';

export interface HomeScreenWidgets {
  /** Stores `snapshot` where the widgets read it, and redraws them. Null clears it. */
  publishSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>;
  /** Present where the system draws the widgets by running the JavaScript bundle. */
  registerHeadlessTask?: () => void;
}

/** Null in a browser, which has no home screen. Phones load the `.ios` or `.android` module. */
export const homeScreenWidgets: HomeScreenWidgets | null = null;
