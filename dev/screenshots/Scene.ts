import type { AppPage, PhoneOptions } from "./AppPage";

/** One visit to the app. It calls `capture` at each screen or state that it reaches. */
export interface Scene extends Omit<PhoneOptions, "colorScheme"> {
  name: string;
  run(app: AppPage, capture: (stateName: string) => Promise<void>): Promise<void>;
}
