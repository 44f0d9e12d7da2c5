import type { CounterParamsFile } from '@src/domain/debt/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setString(key: string, value: string): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The name under which Android lists the notification channel. */
  channelName: string;
}

export interface Notifier {
  /** Never prompts, so it is safe in the background. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Calls `listener` for a tap on a notification, the tap that launched the app included. */
  subscribeToPress(listener: () => void): Unsubscribe;
}

export interface CounterParamsWriter {
  /** Replaces `counter-params.json` and reloads the widgets. */
  writeCounterParams(file: CounterParamsFile): Promise<void>;
}

export interface SystemActions {
  shareText(message: string): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface DeviceLocale {
  /** The ISO 639 code of the device's first language, such as `fr`. */
  getLanguageCode(): string;
}

export interface DeepLinkSource {
  /** Calls `listener` for each URL that opens the app, the launch URL included. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
