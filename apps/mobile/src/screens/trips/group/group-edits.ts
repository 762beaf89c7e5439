import type { Booking, ChangeGroupApiArg, GroupChangePreview } from "@boat-rental/api";
import { seatsOf, tellApart } from "@boat-rental/core";
import type { Roster } from "./roster";

/** Only what the organiser changed, so that it still applies when the group changes under the screen. */
export interface GroupEdits {
    /** By a share's id, or a newcomer's key. */
    labels: Record<string, string>;
    removed: string[];
    added: string[];
    /** Until it is set, it follows those who join and leave. */
    partySize: number | null;
}

export const NO_EDITS: GroupEdits = { labels: {}, removed: [], added: [], partySize: null };

export interface Member {
    key: string;
    /** Null for a newcomer. */
    id: string | null;
    number: number;
    label: string;
}

export interface EditedGroup extends Roster {
    members: Member[];
    leaving: Booking["shares"];
    /** Shares are added or removed, so the amounts change. */
    resplits: boolean;
    isEdited: boolean;
    body: ChangeGroupApiArg["body"];
}

export function applyEdits(booking: Booking, edits: GroupEdits): EditedGroup {
    const { shares, removedShares } = booking;
    const leaving = shares.filter(({ id }) => edits.removed.includes(id));
    const staying = shares.filter((share) => !leaving.includes(share));
    const firstNewNumber = shares.length + removedShares.length + 1;
    const members: Member[] = [
        ...staying.map(({ id, number, label }) => ({ key: id, id, number, label })),
        ...edits.added.map((key, index) => ({ key, id: null, number: firstNewNumber + index, label: "" })),
    ].map((member) => ({ ...member, label: edits.labels[member.key] ?? member.label }));

    const labels = members.map(({ label }) => label);
    const following = Math.min(booking.partySize + members.length - shares.length, seatsOf(booking));
    const partySize = edits.partySize ?? Math.max(following, members.length);
    const resplits = leaving.length + edits.added.length > 0;
    const renames = staying.some(({ label }, index) => label !== labels[index]);
    const wanted = tellApart(labels).map((label, index) => ({ id: members[index]?.id ?? undefined, label }));

    return {
        members,
        leaving,
        labels,
        partySize,
        resplits,
        isEdited: resplits || renames || partySize !== booking.partySize,
        body: { partySize, shares: resplits || renames ? wanted : undefined },
    };
}

/** Whether the booking now has the shares that a preview foresaw, as it does when only the answer was lost. */
export function hasTakenEffect({ shares }: Booking, preview: GroupChangePreview): boolean {
    const foreseen = preview.shares.filter(({ change }) => change !== "removed");
    const isNew = (id: string): boolean => preview.shares.every((effect) => effect.id !== id);
    return (
        shares.length === foreseen.length &&
        shares.every(({ id, label }, index) => {
            const effect = foreseen[index];
            return effect?.id ? effect.id === id : isNew(id) && effect?.label === label;
        })
    );
}
