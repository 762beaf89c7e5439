import { queueMail } from "../mail/outbox";
import type { Work } from "../transaction";
import type { UserRecord } from "./users";

export type NoticeKind = "bank_details_changed" | "email_changed" | "password_changed" | "account_deleted";

declare module "../mail/outbox" {
    interface LetterParams extends Record<NoticeKind, { to: string; at: number }> {}
}

/** Goes to the address that the account has now, which a thief may change next. */
export function queueNotice(work: Work, user: UserRecord, kind: NoticeKind): Promise<void> {
    return queueMail(work, [{ userId: user.id, kind, params: { to: user.email ?? "", at: work.now() } }]);
}
