import type { StackParams } from './routes';

// React Navigation types useNavigation() from this global interface.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
