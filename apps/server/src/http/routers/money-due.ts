import type { Context } from "../../application/context";
import { listMoneyDue } from "../../application/fleet/money-lists";
import { markPayoutPaid, markRefundPaidByHand } from "../../application/payments/transfers";
import { IdParams } from "../../domain/fields";
import { PageQuery, PaidRequest } from "../../domain/fleet-requests";
import { MoneyDue } from "../../domain/money-due";
import { pageShape } from "../../domain/paging";
import { Done, DONE, type App } from "../router";

export function moneyDueRoutes(app: App, context: Context): void {
    const config = { access: "staff" } as const;
    const ofAList = { tags: ["bookings"], querystring: PageQuery };
    const ofATransfer = { tags: ["bookings"], params: IdParams, body: PaidRequest, response: { 200: Done } };

    app.get(
        "/staff/money-due",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "listMoneyDue",
                summary: "The payouts and by-hand refunds that are due, oldest first",
                response: { 200: pageShape(MoneyDue) },
            },
        },
        ({ query }) => listMoneyDue(context, query.cursor)
    );

    app.post(
        "/staff/payouts/:id/paid",
        { config, schema: { ...ofATransfer, operationId: "markPayoutPaid", summary: "Record a payout's transfer" } },
        ({ caller, params, body }) => markPayoutPaid(context, caller, params.id, body).then(() => DONE)
    );

    app.post(
        "/staff/refunds/:id/paid",
        { config, schema: { ...ofATransfer, operationId: "markRefundPaid", summary: "Record a refund made by hand" } },
        ({ caller, params, body }) => markRefundPaidByHand(context, caller, params.id, body).then(() => DONE)
    );
}
