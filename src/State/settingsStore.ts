import { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStore } from "../Services/AppServices";

const STORAGE_KEY = "settings.v1";

/** A missing or invalid value takes its default, and the others are kept. */
const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  usesBlackBackground: z.boolean().catch(false),
  temperatureUnit: z.enum(["celsius", "fahrenheit"]).catch("celsius"),
  layout: z.enum(["list", "tiles"]).catch("list"),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  update(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettingsStore(storage: KeyValueStore): Promise<StoreApi<SettingsState>> {
  const storedSettings = settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}"));
  return createStore<SettingsState>((set, get) => ({
    ...storedSettings,
    async update(changes) {
      set(changes);
      await storage.setItem(STORAGE_KEY, JSON.stringify(settingsSchema.parse(get())));
    },
  }));
}
