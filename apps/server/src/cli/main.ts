#!/usr/bin/env node
import { Command, InvalidArgumentError, Option } from "commander";
import { runAudit, runDeclareRestore, runMigrate, runSetStaff } from "./admin";
import { runDemo, runStandIn } from "./demo";
import { describeApi } from "./openapi";
import { OperatorError } from "./operator-error";
import { runServe } from "./serve";

const DEFAULT_PORT = 8080;

function readPort(text: string): number {
    const port = text.trim() === "" ? DEFAULT_PORT : Number(text);
    if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
    throw new InvalidArgumentError("Give a number from 1 to 65535.");
}

const port = new Option("--port <number>", "the port to listen on")
    .env("PORT")
    .default(DEFAULT_PORT)
    .argParser(readPort);
const program = new Command("boat-rental").description("A Bordo, a marketplace for crewed boat trips");

program
    .command("demo")
    .description("run with demo data kept on disk and sandbox payments")
    .addOption(port)
    .action((options: { port: number }) => runDemo(options.port));

program
    .command("stand-in")
    .description("run in memory with demo data, no rate limits and control routes for tests")
    .addOption(port)
    .option("--database-url <url>", "use this PostgreSQL database in place of memory")
    .action((options: { port: number; databaseUrl?: string }) => runStandIn(options.port, options.databaseUrl));

program
    .command("serve")
    .description("run in production, on PostgreSQL and behind an HTTPS proxy")
    .addOption(port)
    .action((options: { port: number }) => runServe(options.port));

program
    .command("db")
    .description("look after the database in DATABASE_URL, or the demo's in DATA_DIR")
    .command("migrate")
    .description("apply the missing SQL revisions")
    .action(runMigrate);

const admin = program.command("admin").description("work on the data in DATABASE_URL, or the demo's in DATA_DIR");
admin
    .command("audit")
    .description("check the books against themselves and the gateway; exits with 1 unless all is well")
    .action(runAudit);
admin
    .command("declare-restore")
    .description("say that a disk snapshot was put back; the server notices any other restore by itself")
    .action(runDeclareRestore);
admin
    .command("grant-staff <email>")
    .description("give an account the staff role")
    .action((email: string) => runSetStaff(email, true));
admin
    .command("revoke-staff <email>")
    .description("take the staff role from an account")
    .action((email: string) => runSetStaff(email, false));

program
    .command("openapi")
    .description("print the API's OpenAPI description")
    .action(async () => void process.stdout.write(await describeApi()));

try {
    await program.parseAsync();
} catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    program.error(error.message.replace(/^/gm, "error: "));
}
