// A device's storage that can fill up, and lose power between any two keys.
import type { DeviceStorage } from '../../apps/mobile/src/services/sync/ports';

export class Disk {
  readonly values = new Map<string, string>();
  capacity = Infinity;
  writesUntilPowerCut = Infinity;
  charsRead = 0;
  charsWritten = 0;
  private power = { isOn: false };

  get hasPower(): boolean {
    return this.power.isOn;
  }

  get used(): number {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  cutPower(): void {
    this.power.isOn = false;
  }

  /** The storage as one run of the app sees it. After a power cut that run can do nothing more. */
  powerOn(): DeviceStorage {
    const power = (this.power = { isOn: true });
    this.writesUntilPowerCut = Infinity;
    const requirePower = () => {
      if (!power.isOn) throw new Error('The device has no power.');
    };
    return {
      keys: async prefix => [...this.values.keys()].filter(key => key.startsWith(prefix)),
      read: async keys =>
        keys.map(key => {
          this.charsRead += this.values.get(key)?.length ?? 0;
          return this.values.get(key) ?? null;
        }),
      write: async entries => {
        for (const [key, value] of entries) {
          if (power.isOn && this.writesUntilPowerCut-- <= 0) power.isOn = false;
          requirePower();
          if (value === null) this.values.delete(key);
          else this.store(key, value);
        }
      },
    };
  }

  private store(key: string, value: string): void {
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (this.capacity < Infinity && growth > 0 && this.used + growth > this.capacity) {
      throw new Error('The disk is full.');
    }
    this.charsWritten += value.length;
    this.values.set(key, value);
  }
}
