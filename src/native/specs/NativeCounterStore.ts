import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces `counter-params.json` with `json` atomically, then reloads the widgets. */
  writeCounterParams(json: string): Promise<void>;
}

// `get` returns null for an unregistered module; `getEnforcing` would stop the app at import.
export default TurboModuleRegistry.get<Spec>('NativeCounterStore');
