import { firstName, MAX_LABEL_LENGTH, MAX_SHARES, maxShares, MIN_SHARES } from "@boat-rental/core";
import { selectShareNames, selectUser, shareNamesTyped, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { array, number, object, string, type InferType } from "yup";

const schema = object({
    count: number()
        .defined()
        .min(MIN_SHARES, "too_few_shares")
        .max(MAX_SHARES, "too_many_shares")
        .test("party", "more_shares_than_people", (count, { options }) => count <= options.context?.partySize),
    people: array(object({ label: string().trim().defined().max(MAX_LABEL_LENGTH, "too_long") })).defined(),
});

type Shares = InferType<typeof schema>;

/** `earlierLabels` are those of a booking that is being made again. */
export function useSharesForm(partySize: number, earlierLabels: string[] = []): UseFormReturn<Shares> {
    const dispatch = useAppDispatch();
    const typed = useAppSelector(selectShareNames);
    const organiser = firstName(useAppSelector(selectUser)?.name ?? "").slice(0, MAX_LABEL_LENGTH);
    const labels = earlierLabels.length > 0 ? earlierLabels : typed;
    const form = useForm<Shares>({
        resolver: yupResolver(schema),
        context: { partySize },
        mode: "onChange",
        defaultValues: {
            count: Math.min(earlierLabels.length || partySize, maxShares(partySize)),
            // Every name is kept, so that lowering the count and raising it again loses none.
            people: Array.from({ length: MAX_SHARES }, (_, index) => ({
                label: labels[index] ?? (index === 0 ? organiser : ""),
            })),
        },
    });

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values, type }) => {
                    if (type === "change") dispatch(shareNamesTyped(values.people.map(({ label }) => label)));
                },
            }),
        [form, dispatch]
    );
    return form;
}
