import { useNavigation, usePreventRemove } from "@react-navigation/native";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While `hasPreviousStep`, the back button and gesture call `showPreviousStep` and stay on the screen. */
export function useStepBack(hasPreviousStep: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) showPreviousStep();
    else navigation.dispatch(action);
  });
}
