import { once } from "node:events";
import getPort from "get-port";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A mail server on loopback that can be taken down. `refusals` maps an address to the code that it gets. */
export async function startSmtpServer() {
    const port = await getPort({ host: "127.0.0.1" });
    const inbox = [];
    const recipientsTried: string[] = [];
    const refusals = new Map<string, number>();
    let server: SMTPServer;

    async function start() {
        server = new SMTPServer({
            disabledCommands: ["AUTH", "STARTTLS"],
            disableReverseLookup: true,
            closeTimeout: 100,
            onRcptTo({ address }, _session, done) {
                recipientsTried.push(address);
                const responseCode = refusals.get(address);
                done(responseCode ? Object.assign(new Error(`No mail for ${address}`), { responseCode }) : null);
            },
            async onData(stream, { envelope }, done) {
                const { subject, text, headers } = await simpleParser(stream);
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
