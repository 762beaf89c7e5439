const TOGGLES = '[role="radio"], [role="checkbox"], [role="tab"]';

/** For the web, where react-native-web answers Space on buttons only. Returns its undo. */
export function letSpacePressToggles(): () => void {
    const onKeyDown = (event: KeyboardEvent): void => {
        const { key, repeat, target } = event;
        if (key !== " " || !(target instanceof HTMLElement) || !target.matches(TOGGLES)) return;
        event.preventDefault();
        if (!repeat) target.click();
    };
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
}
