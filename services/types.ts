import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { Plan } from '../model/plan';
import type { Schemas } from '../model/schemas';
import type { Workspace } from '../model/workspace';

export type Unsubscribe = () => void;

/** Everything that an entry point hands to `App`. */
export interface Services {
  apiUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  /** The returned function closes the socket without calling `onClose`. */
  openEventSocket(
    url: string,
    token: string,
    listeners: EventSocketListeners,
  ): Unsubscribe;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  clipboard: { copyText(text: string): void };
  linkOpener: LinkOpener;
  shareSheet: { shareText(text: string): Promise<void> };
  splashScreen: { hide(): void };
  crashReporter: { reportError(error: unknown): void };
  push: PushService;
  plan: PlanService;
  passkeys: PasskeyService;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface EventSocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export type Credentials = Schemas['Session'];

export interface TokenStorage {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current value and after every change. */
  subscribe(listener: (hasNetwork: boolean) => void): Unsubscribe;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type PushMessage = Schemas['PushMessage'];
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Asks for permission. Returns the installation's device token, or null when denied. */
  register(): Promise<string | null>;
  /** Reads the permission without asking for it. */
  permission(): Promise<PushPermission>;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  displayMessage(message: PushMessage): Promise<void>;
  removeDisplayedMessages(): Promise<void>;
}

export interface PlanService {
  getPlan(workspace: Workspace): Plan;
}

export type WebAuthnDocument = Schemas['WebAuthnDocument'];

/** Both requests resolve to null when the user cancels the system prompt. */
export interface PasskeyService {
  isSupported(): boolean;
  createCredential(options: WebAuthnDocument): Promise<WebAuthnDocument | null>;
  getCredential(options: WebAuthnDocument): Promise<WebAuthnDocument | null>;
}

export interface WebViewProps {
  ref: Ref<{ goBack(): void }>;
  url: string;
  /** Pages share web storage only within one profile. */
  profileName: string;
  onNavigate(page: { url: string; canGoBack: boolean }): void;
  /** `progress` is between 0 and 1. */
  onProgress(progress: number): void;
  onError(): void;
}

/** Mounted while the user picks a date. Dates have the form YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate: string;
  onSelect(date: string): void;
  onDismiss(): void;
}
