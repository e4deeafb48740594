import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setContentHidden(isHidden: boolean): void;
}

/** Null on iOS. Codegen skips iOS for a module whose name ends in "Android". */
export default TurboModuleRegistry.get<Spec>('NativeTaskSwitcherAndroid');
