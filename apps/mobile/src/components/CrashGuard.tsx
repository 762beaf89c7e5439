import { Component, type PropsWithChildren, type ReactNode } from "react";
import { ErrorState } from "./QueryView";

/** A screen that fails to draw would otherwise leave the whole app blank, with no way on. */
export class CrashGuard extends Component<PropsWithChildren, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    override render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        return <ErrorState error="unexpected" onRetry={() => this.setState({ crashed: false })} />;
    }
}
