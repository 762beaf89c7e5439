import { mayPass } from "@boat-rental/api";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useErrorText } from "../hooks/useErrorText";
import { space, useAppTheme } from "../theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

export function LoadingState(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label={t("common.loading")}
            style={styles.spinner}
        />
    );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    const errorText = useErrorText();
    return (
        <EmptyState icon="lifebuoy" title={t("common.loadFailed")} text={errorText(error)}>
            {mayPass(error) && <Button kind="tonal" icon="refresh" label={t("common.retry")} onPress={onRetry} />}
        </EmptyState>
    );
}

/** The part of an RTK Query result that the states need. */
export interface QueryState<Data> {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

type Answer<Data> = Omit<QueryState<Data>, "refetch">;

/** A query's `selectFromResult`, with which a refetch draws nothing until it brings something new. */
export function quietRefetch<Data>({ currentData, error, isFetching }: Answer<Data>): Answer<Data> {
    // A request that is about to leave counts as under way, so that its leaving draws nothing either.
    return { currentData, error, isFetching: currentData === undefined && (isFetching || !error) };
}

/** What shows in place of data that has not come: a spinner, or the error with Retry. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactElement {
    return query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
        <LoadingState />
    );
}

interface QueryViewProps<Data> {
    query: QueryState<Data>;
    children: (data: Data) => ReactNode;
}

/** Data that has come stays on screen when a later refetch fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
    return query.currentData === undefined ? <QueryPlaceholder query={query} /> : children(query.currentData);
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
