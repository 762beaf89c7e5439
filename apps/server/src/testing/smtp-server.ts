import { once } from "node:events";
import getPort from "get-port";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A mail server on loopback that can be taken down. `refusals` maps an address, or DATA, to its reply. */
export async function startSmtpServer() {
    const port = await getPort({ host: "127.0.0.1" });
    const inbox = [];
    const recipientsTried: string[] = [];
    const refusals = new Map<string, string>();
    function refusalOf(name: string) {
        const reply = refusals.get(name);
        return reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : null;
    }
    let server: SMTPServer;

    async function start() {
        server = new SMTPServer({
            disabledCommands: ["AUTH", "STARTTLS"],
            disableReverseLookup: true,
            closeTimeout: 100,
            onRcptTo({ address }, _session, done) {
                recipientsTried.push(address);
                done(refusalOf(address));
            },
            async onData(stream, { envelope }, done) {
                const { subject, text, headers } = await simpleParser(stream);
                if (refusals.has("DATA")) return done(refusalOf("DATA"));
                inbox.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, headers });
                done();
            },
        });
        await once(server.listen(port, "127.0.0.1"), "listening");
    }
    await start();
    return {
        env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "A Bordo <contato@example.com>" },
        recipientsTried,
        refusals,
        mailTo: (address: string) => inbox.filter((mail) => mail.to === address),
        start,
        stop: () => new Promise<void>((resolve) => server.close(resolve)),
    };
}
