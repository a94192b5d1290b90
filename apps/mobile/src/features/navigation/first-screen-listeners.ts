import {
  CommonActions,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';

/**
 * Keeps a stage's first screen at the bottom of the stack. A link or a reminder can open it above
 * other screens, which it has no Back button to reach, and which would stay mounted.
 */
export function createFirstScreenListeners({
  navigation,
}: {
  navigation: NavigationProp<ParamListBase>;
}): { focus: () => void } {
  return {
    focus: () => {
      const state = navigation.getState();
      if (state.index === 0) return;
      navigation.dispatch(
        CommonActions.reset({ ...state, index: 0, routes: state.routes.slice(state.index) }),
      );
    },
  };
}
