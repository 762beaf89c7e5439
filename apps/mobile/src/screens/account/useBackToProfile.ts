import { StackActions, useNavigation } from "@react-navigation/native";
import { useNotify } from "../../components/SnackbarHost";

/** Leaves a form that was saved, and says so. */
export function useBackToProfile(): (message: string) => void {
    const navigation = useNavigation();
    const notify = useNotify();
    return (message) => {
        notify(message);
        navigation.dispatch(StackActions.popTo("Tabs", { screen: "Profile" }));
    };
}
