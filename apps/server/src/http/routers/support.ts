import { confirmStatement } from "../../application/bookings/money-due";
import type { Context } from "../../application/context";
import { markPayoutPaid, markRefundPaidByHand } from "../../application/payments/transfers";
import { askBankAgain, readStaffBooking } from "../../application/support/bookings";
import { listPaidPayouts } from "../../application/support/paid-payouts";
import { findBookings } from "../../application/support/search";
import { listMoneyDue, listTasks, noteReversal } from "../../application/support/tasks";
import { Cents, IdParams } from "../../domain/fields";
import { PageQuery, PaidRequest } from "../../domain/fleet-requests";
import { pageShape } from "../../domain/paging";
import { BankAnswer, BookingLookup, StaffBooking } from "../../domain/staff-bookings";
import { MoneyDue, PaidPayout, StaffTask, TaskQuery } from "../../domain/staff-tasks";
import { Done, DONE, type App } from "../router";

export function supportRoutes(app: App, context: Context): void {
    const config = { access: "staff" } as const;
    const ofAList = { tags: ["bookings"], querystring: PageQuery };
    const ofOne = { tags: ["bookings"], params: IdParams, response: { 200: Done } };
    const ofATransfer = {
        ...ofOne,
        body: PaidRequest.extend({ expectedCents: Cents.nullish().describe("What staff were shown.") }),
    };

    app.get(
        "/staff/tasks",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "listStaffTasks",
                summary: "All that needs staff, oldest first",
                querystring: TaskQuery,
                response: { 200: pageShape(StaffTask) },
            },
        },
        ({ caller, query }) => listTasks(context, caller, query)
    );

    app.get(
        "/staff/money-due",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "listMoneyDue",
                summary: "The payouts and by-hand refunds that the caller may transfer now, oldest first",
                response: { 200: pageShape(MoneyDue) },
            },
        },
        ({ caller, query }) => listMoneyDue(context, caller, query.cursor)
    );

    app.get(
        "/staff/payouts",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "listPaidPayouts",
                summary: "The payouts that were paid, newest first",
                response: { 200: pageShape(PaidPayout) },
            },
        },
        ({ query }) => listPaidPayouts(context, query.cursor)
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

    app.post(
        "/staff/refunds/:id/noted",
        { config, schema: { ...ofOne, operationId: "noteReversal", summary: "Take a reversal off the list" } },
        ({ caller, params }) => noteReversal(context, caller, params.id).then(() => DONE)
    );

    app.get(
        "/staff/bookings",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "findStaffBookings",
                summary: "Find bookings, newest first",
                querystring: BookingLookup,
                response: { 200: pageShape(StaffBooking) },
            },
        },
        ({ caller, query }) => findBookings(context, caller, query)
    );

    app.get(
        "/staff/bookings/:id",
        {
            config,
            schema: {
                ...ofOne,
                operationId: "getStaffBooking",
                summary: "A booking's attempts, refunds, payout and who did what",
                response: { 200: StaffBooking },
            },
        },
        ({ caller, params }) => readStaffBooking(context, caller, params.id)
    );

    app.post(
        "/staff/bookings/:id/ask-bank",
        {
            config,
            schema: {
                ...ofOne,
                operationId: "askBankAgain",
                summary: "Read a booking's payments at the gateway, and retry its refunds",
                response: { 200: BankAnswer },
            },
        },
        async ({ caller, params }) => ({ answered: await askBankAgain(context, caller, params.id) })
    );

    app.post(
        "/staff/bookings/:id/statement-checked",
        {
            config,
            schema: {
                ...ofOne,
                operationId: "confirmStatement",
                summary: "Release the transfers that a restore put on hold",
            },
        },
        ({ caller, params }) => confirmStatement(context, caller, params.id).then(() => DONE)
    );
}
