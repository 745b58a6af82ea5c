// Persists each setting under its own key, so that one corrupt value resets only itself.

import { AppError } from '../../domain/errors';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
import type { Stores } from '../../stores/createStores';
import { SerialQueue } from '../../utils/SerialQueue';
import type { KeyValueStorage } from '../device/ports';

const KEY_PREFIX = 'settings.';

export class SettingsService {
  private readonly writeQueue = new SerialQueue();
  /** What storage holds. The store is ahead of it while a write is pending. */
  private storedSettings = DEFAULT_SETTINGS;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly store: Stores['settings'],
  ) {}

  async load(): Promise<void> {
    const names = Object.keys(DEFAULT_SETTINGS);
    const entries = await Promise.all(names.map(async name => [name, await this.readValue(name)]));
    this.storedSettings = settingsSchema.parse(Object.fromEntries(entries));
    this.store.setState(this.storedSettings);
  }

  /** Applies the value at once, and takes it back when it cannot be stored. */
  async update<Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> {
    this.store.setState({ [name]: value });
    try {
      await this.writeQueue.run(async () => {
        await this.storage.setItem(KEY_PREFIX + name, JSON.stringify(value));
        this.storedSettings = { ...this.storedSettings, [name]: value };
      });
    } catch (cause) {
      const isSuperseded = this.store.getState()[name] !== value;
      if (!isSuperseded) this.store.setState({ [name]: this.storedSettings[name] });
      throw new AppError('storageFailed', `setting ${name}`, { cause });
    }
  }

  private async readValue(name: string): Promise<unknown> {
    try {
      return JSON.parse((await this.storage.getItem(KEY_PREFIX + name)) ?? 'null');
    } catch {
      return null;
    }
  }
}
