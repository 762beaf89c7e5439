import { expect, test } from "vitest";
import { ok } from "../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../testing/booking-scene";
import { book, pay } from "../testing/fixtures";
import { mailTo } from "../testing/gateway-controls";

const scene = setUpBookingScene();

test("the help contact reaches the app, the pages and mail", async () => {
    const { renter, boat } = scene;
    const { helpContact } = await ok(renter.get("/capabilities"));
    expect(helpContact).toEqual({ email: "ajuda@example.com", phone: "+5521998765432" });

    const { paymentUrl } = await book(renter, boat, TRIP_DATE);
    for (const url of [paymentUrl, "/pay/unknown"]) {
        expect((await renter.get(url)).body).toMatch(/"mailto:ajuda@example.com"[^]*"tel:\+5521998765432"/);
    }

    await pay(renter, paymentUrl);
    expect((await mailTo(renter, renter.user.email))[0].text).toContain("ajuda@example.com · (21) 99876-5432");
});
